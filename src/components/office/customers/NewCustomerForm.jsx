import { newCustomerSchema } from "@voltdocket/domain/newCustomer";
import { router } from "expo-router";
import { useState } from "react";
import FormScreen from "@/components/form/FormScreen";
import { useDevice } from "@/contexts/DeviceContext";
import { useWording } from "@/contexts/WordingContext";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useOfficeAction } from "@/hooks/useOffice";
import { NEW } from "@/utils/routes";
import CustomerFields from "./CustomerFields";
import { customerRoute } from "./customerRoutes";
import SiteFields from "./SiteFields";

/**
 * `linkJobId` names a job to link to the new site, which completes the link form below this one.
 * Otherwise, `returnTo` is the path of a form that receives the new site as its `addedSiteId` parameter.
 */
export default function NewCustomerForm({ initialValues, linkJobId, returnTo }) {
  const { t } = useWording();
  const device = useDevice();
  const act = useOfficeAction();
  // With the same ids for all attempts, trying again finishes what a lost connection left half done.
  const [{ customerId, siteId }] = useState(() => ({ customerId: device.randomId(), siteId: device.randomId() }));
  const defaultValues = { ...initialValues, label: t("directory.sites.firstLabel") };
  const draftKey = `${returnTo ?? ""}${customerRoute(NEW)}`;
  const form = useDraftForm({ schema: newCustomerSchema, defaultValues, draftKey });

  async function save({ label, addressText, ...customer }) {
    const createCustomer = async (api) => {
      await api.put(`/office/customers/${customerId}`, customer);
      await api.put(`/office/sites/${siteId}`, { customerId, label, addressText });
      if (linkJobId) await api.patch(`/office/jobs/${linkJobId}`, { siteId });
    };
    await act(createCustomer, { message: t(linkJobId ? "office.link.saved" : "directory.saved") });
    if (linkJobId) router.dismiss(2);
    else if (returnTo) router.dismissTo({ pathname: returnTo, params: { addedSiteId: siteId } });
    else router.replace(customerRoute(customerId));
  }

  return (
    <FormScreen
      form={form}
      title={t("directory.add.customer")}
      submitLabel={t("directory.save.customer")}
      onSubmit={save}
    >
      <CustomerFields />
      <SiteFields />
    </FormScreen>
  );
}
