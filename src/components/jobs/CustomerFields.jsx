import { useWatch } from "react-hook-form";
import Field from "@/components/form/Field";
import TextField from "@/components/form/TextField";
import Button from "@/components/ui/Button";
import ValueButton from "@/components/ui/ValueButton";
import { useWording } from "@/contexts/WordingContext";
import { placeOf } from "./placeOf";
import SiteSearch from "./SiteSearch";

/** Who a job is for: a listed site, whose names the form keeps in `place`, or a typed-in customer. */
export default function CustomerFields({ form }) {
  const { t } = useWording();
  const { isTypedIn, place } = useWatch({ control: form.control });

  if (isTypedIn) {
    return (
      <>
        <TextField name="typedCustomerName" label={t("jobs.form.customerName")} autoCapitalize="words" />
        <TextField name="typedAddress" label={t("jobs.form.address")} autoCapitalize="words" />
        <Button label={t("jobs.form.chooseListed")} onPress={() => form.setValue("isTypedIn", false)} />
      </>
    );
  }

  const label = t("jobs.form.site");
  return (
    <Field name="siteId" label={label}>
      {({ value, onChange }) =>
        value ? (
          <ValueButton
            label={label}
            value={`${place.customerName}\n${placeOf(place)}`}
            icon="chevron-down"
            onPress={() => onChange(null)}
          />
        ) : (
          <>
            <SiteSearch
              onChoose={({ id, customerId, customerName, label: siteLabel, addressText }) => {
                form.setValue("customerId", customerId);
                form.setValue("place", { customerName, siteLabel, siteAddress: addressText });
                onChange(id);
              }}
            />
            <Button label={t("jobs.form.notListed")} onPress={() => form.setValue("isTypedIn", true)} />
          </>
        )
      }
    </Field>
  );
}
