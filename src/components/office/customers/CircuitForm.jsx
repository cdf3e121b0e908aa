import { circuitSchema } from "@voltdocket/domain/masterData";
import { READING_KINDS } from "@voltdocket/domain/readings";
import NumberField from "@/components/form/NumberField";
import TextField from "@/components/form/TextField";
import DirectoryForm from "@/components/office/directory/DirectoryForm";
import { useWording } from "@/contexts/WordingContext";

export default function CircuitForm({ circuit }) {
  const { t } = useWording();
  return (
    <DirectoryForm kind="circuit" schema={circuitSchema} entry={circuit} parentId={circuit.siteId}>
      <TextField name="name" label={t("directory.circuits.name")} hint={t("directory.circuits.nameHint")} />
      <NumberField
        name="loopImpedanceLimit"
        label={t("directory.circuits.limit")}
        hint={t("directory.circuits.limitHint")}
        unit={READING_KINDS.loopImpedance.unit}
        isOptional
      />
    </DirectoryForm>
  );
}
