import { useWatch } from "react-hook-form";
import Field from "@/components/form/Field";
import TextField from "@/components/form/TextField";
import { getSiteNames, placeOf } from "@/components/jobs/placeOf";
import SiteSearch from "@/components/jobs/SiteSearch";
import Button from "@/components/ui/Button";
import ValueButton from "@/components/ui/ValueButton";
import { useWording } from "@/contexts/WordingContext";

export const deliveryAddressOf = (place) => `${place.customerName}, ${placeOf(place)}`;

/** Where an order goes: a listed site, or any typed address. */
export default function DeliveryField({ form }) {
  const { t } = useWording();
  const isTypedIn = useWatch({ control: form.control, name: "isTypedIn" });
  const label = t("orders.delivery.label");

  function deliverTo({ siteId = null, deliveryAddress = "", isTypedIn = false }) {
    form.clearErrors("deliveryAddress");
    for (const [name, value] of Object.entries({ siteId, deliveryAddress, isTypedIn })) form.setValue(name, value);
  }

  const chooseSite = (site) => deliverTo({ siteId: site.id, deliveryAddress: deliveryAddressOf(getSiteNames(site)) });

  if (isTypedIn) {
    return (
      <>
        <TextField name="deliveryAddress" label={label} autoCapitalize="words" multiline />
        <Button label={t("jobs.form.chooseListed")} onPress={() => deliverTo({})} />
      </>
    );
  }
  return (
    <Field name="deliveryAddress" label={label}>
      {({ value }) =>
        value ? (
          <ValueButton label={label} value={value} icon="chevron-down" onPress={() => deliverTo({})} />
        ) : (
          <>
            <SiteSearch onChoose={chooseSite} />
            <Button label={t("orders.delivery.typeIn")} onPress={() => deliverTo({ isTypedIn: true })} />
          </>
        )
      }
    </Field>
  );
}
