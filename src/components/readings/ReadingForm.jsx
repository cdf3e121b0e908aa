import { READING_KINDS } from "@voltdocket/domain/readings";
import { useWatch } from "react-hook-form";
import CheckField from "@/components/form/CheckField";
import ChoiceField from "@/components/form/ChoiceField";
import NumberField from "@/components/form/NumberField";
import RecordForm from "@/components/jobs/RecordForm";
import { useWording } from "@/contexts/WordingContext";
import { useCircuits } from "@/hooks/jobs/useJobs";
import { useRecordForm } from "@/hooks/jobs/useRecordForm";
import CircuitField from "./CircuitField";
import Verdict from "./Verdict";

const valuesAfter = (last) => ({
  circuit: last?.circuit ?? "",
  kind: last?.kind ?? "insulation",
  value: "",
  greaterThan: false,
});

export default function ReadingForm({ job, records, record }) {
  const { t } = useWording();
  const circuits = useCircuits(job.siteId).data;

  // A saved reading keeps the limit it was judged by, whatever the office has set since.
  function withLimit(values) {
    if (values.circuit === record?.circuit && values.kind === record.kind) return values;
    const circuit = circuits?.find(({ name }) => name.toLowerCase() === values.circuit.trim().toLowerCase());
    return { ...values, limit: circuit?.loopImpedanceLimit ?? null };
  }

  const form = useRecordForm({
    entity: "testReading",
    job,
    record,
    values: record ?? valuesAfter(records.testReading.at(-1)),
    prepare: withLimit,
  });
  const reading = withLimit(useWatch({ control: form.control }));

  return (
    <RecordForm
      form={form}
      title={t("readings.title")}
      labels={{ save: t("readings.save"), saved: t("readings.saved"), deleted: t("readings.deleted") }}
      valuesAfter={valuesAfter}
    >
      {circuits && <CircuitField circuits={circuits} />}
      <ChoiceField
        name="kind"
        label={t("readings.kind")}
        options={Object.keys(READING_KINDS).map((value) => ({ value, label: t(`readings.kinds.${value}`) }))}
      />
      <NumberField name="value" label={t("readings.value")} unit={READING_KINDS[reading.kind].unit} />
      <Verdict reading={reading} />
      <CheckField name="greaterThan" label={t("readings.greaterThan")} />
    </RecordForm>
  );
}
