import FormScreen from "@/components/form/FormScreen";
import { goBack } from "@/components/ui/goBack";
import { useWording } from "@/contexts/WordingContext";
import LockedBanner from "./LockedBanner";

/**
 * The frame for a `useRecordForm`, with Save and Delete. `labels` are `{ save, saved, deleted }`.
 * With `valuesAfter`, a function of the saved record, the user can stay and add the next one.
 */
export default function RecordForm({ form, title, labels, valuesAfter, children }) {
  const { t } = useWording();

  const saveThen = (next) => async (fields) => {
    const saved = await form.save(fields, { message: labels.saved });
    if (saved) await next(saved);
    return Boolean(saved);
  };

  async function remove() {
    if (!(await form.remove({ message: labels.deleted }))) return;
    goBack();
    form.forgetDraft();
  }

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={form.job.title}
      submitLabel={labels.save}
      onSubmit={saveThen(goBack)}
      otherActions={[
        form.record
          ? { kind: "danger", icon: "trash-can-outline", label: t("common.delete"), onPress: remove }
          : valuesAfter && {
              label: t("common.saveAndAdd"),
              onSubmit: saveThen((saved) => form.startAgain({ jobId: saved.jobId, ...valuesAfter(saved) })),
            },
      ]}
    >
      <LockedBanner job={form.job} />
      {children}
    </FormScreen>
  );
}
