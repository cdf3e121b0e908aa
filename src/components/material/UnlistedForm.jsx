import { materialLineSchema } from "@voltdocket/domain/material";
import FormScreen from "@/components/form/FormScreen";
import { useWording } from "@/contexts/WordingContext";
import { useDraftForm } from "@/hooks/useDraftForm";
import UnlistedFields from "./UnlistedFields";

const schema = materialLineSchema.omit({ jobId: true });

/** Starts with the `text` that the search did not find. */
export default function UnlistedForm({ text, subtitle, draftKey, onAdd, onClose }) {
  const { t, format } = useWording();
  const form = useDraftForm({ schema, draftKey, defaultValues: { text, quantity: "1", unit: "piece" } });

  async function add(line) {
    const message = t("material.added", { amount: format.quantity(line.quantity, line.unit), text: line.text });
    const isAdded = (await onAdd([line], message)) !== null;
    if (isAdded) onClose();
    return isAdded;
  }

  return (
    <FormScreen
      form={form}
      title={t("material.typeIn.title")}
      subtitle={subtitle}
      submitLabel={t("material.title")}
      onSubmit={add}
      onBack={onClose}
    >
      <UnlistedFields form={form} />
    </FormScreen>
  );
}
