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

/** `returnTo` is the path of a form that needs a site. It receives the new one as its `addedSiteId` parameter. */
export default function NewCustomerForm({ initialValues, returnTo }) {
  const { t } = useWording();
  const device = useDevice();
  const act = useOfficeAction();
  // With the same ids for all attempts, trying again finishes what a lost connection left half done.
  const [{ customerId, siteId }] = useState(() => ({ customerId: device.randomId(), siteId: device.randomId() }));
  const defaultValues = { ...initialValues, label: t("directory.sites.firstLabel") };
  const draftKey = `${returnTo ?? ""}${customerRoute(NEW)}`;
  const form = useDraftForm({ schema: newCustomerSchema, defaultValues, draftKey });

  async function save({ label, addressText, ...customer }) {
    const addBoth = async (api) => {
      await api.put(`/office/customers/${customerId}`, customer);
      await api.put(`/office/sites/${siteId}`, { customerId, label, addressText });
    };
    await act(addBoth, { message: t("directory.saved") });
    if (returnTo) router.dismissTo({ pathname: returnTo, params: { addedSiteId: siteId } });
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
