import { useState } from "react";
import FormScreen from "@/components/form/FormScreen";
import Banner from "@/components/ui/Banner";
import { goBack } from "@/components/ui/goBack";
import { useDevice } from "@/contexts/DeviceContext";
import { useWording } from "@/contexts/WordingContext";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useOfficeAction } from "@/hooks/useOffice";
import { NEW } from "@/utils/routes";

const PATHS = {
  customer: "/office/customers",
  site: "/office/sites",
  circuit: "/office/circuits",
  activityType: "/office/activity-types",
};

/** Adds, changes and deactivates one `kind` of entry. An `entry` with no id is new, and belongs to `parentId`. */
export default function DirectoryForm({ kind, schema, entry, parentId = "", subtitle, children }) {
  const { t } = useWording();
  const device = useDevice();
  const act = useOfficeAction();
  const isNew = !entry.id;
  // With one id for all attempts, trying again after a lost reply adds no twin.
  const [id] = useState(() => entry.id ?? device.randomId());
  const draftKey = `${PATHS[kind]}/${isNew ? `${NEW}/${parentId}` : id}`;
  const form = useDraftForm({ schema, defaultValues: entry, draftKey });
  const put = (values) => (api) => api.put(`${PATHS[kind]}/${id}`, values);

  async function save(values, message) {
    await act(put(values), { message, undo: isNew ? undefined : put(entry) });
    goBack();
  }

  const switchAction = entry.active
    ? {
        kind: "danger",
        label: t("directory.deactivate"),
        onPress: () => save({ ...entry, active: false }, t("directory.deactivated")),
      }
    : { label: t("directory.activate"), onSubmit: (values) => save({ ...values, active: true }, t("directory.saved")) };

  return (
    <FormScreen
      form={form}
      title={isNew ? t(`directory.add.${kind}`) : t(`directory.edit.${kind}`)}
      subtitle={subtitle}
      submitLabel={t(`directory.save.${kind}`)}
      onSubmit={(values) => save(values, t("directory.saved"))}
      otherActions={[!isNew && switchAction]}
    >
      {!isNew && !entry.active && <Banner tone="waiting" message={t("directory.inactiveNote")} />}
      {children}
    </FormScreen>
  );
}
