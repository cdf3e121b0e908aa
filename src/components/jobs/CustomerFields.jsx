import { useWatch } from "react-hook-form";
import TextField from "@/components/form/TextField";
import Button from "@/components/ui/Button";
import { useWording } from "@/contexts/WordingContext";
import { getSiteNames } from "./placeOf";
import SiteIdField from "./SiteIdField";
import SiteSearch from "./SiteSearch";

/** Who a job is for: a listed site, whose names the form keeps in `siteNames`, or a typed-in customer. */
export default function CustomerFields({ form }) {
  const { t } = useWording();
  const { isTypedIn, siteNames } = useWatch({ control: form.control });

  if (isTypedIn) {
    return (
      <>
        <TextField name="typedCustomerName" label={t("jobs.form.customerName")} autoCapitalize="words" />
        <TextField name="typedAddress" label={t("jobs.form.address")} autoCapitalize="words" />
        <Button label={t("jobs.form.chooseListed")} onPress={() => form.setValue("isTypedIn", false)} />
      </>
    );
  }

  function selectSite(site) {
    form.setValue("customerId", site.customerId);
    form.setValue("siteNames", getSiteNames(site));
    form.setValue("siteId", site.id, { shouldValidate: true });
  }

  return (
    <SiteIdField siteNames={siteNames}>
      <SiteSearch onChoose={selectSite} />
      <Button label={t("jobs.form.notListed")} onPress={() => form.setValue("isTypedIn", true)} />
    </SiteIdField>
  );
}
