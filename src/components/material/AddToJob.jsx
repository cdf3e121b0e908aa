import { isLocked } from "@voltdocket/domain/jobs";
import { useDevice } from "@/contexts/DeviceContext";
import { useWording } from "@/contexts/WordingContext";
import { useSaveRecords } from "@/hooks/useSaveRecords";
import { formRoute } from "@/utils/routes";
import MaterialList from "./MaterialList";
import MaterialPicker from "./MaterialPicker";
import { useLineOpener } from "./useLineOpener";

export default function AddToJob({ job, records }) {
  const { t } = useWording();
  const { randomId } = useDevice();
  const save = useSaveRecords();
  const { openLines, lineChoice } = useLineOpener();
  const toChange = (line) => ({ entity: "materialLine", id: randomId(), fields: { ...line, jobId: job.id } });
  if (isLocked(job)) return <MaterialList job={job} records={records} />;

  return (
    <>
      <MaterialPicker
        subtitle={job.title}
        lines={records.materialLine}
        describeAmount={(amount) => t("material.onThisJob", { amount })}
        draftKey={formRoute("materialLine", { jobId: job.id })}
        onAdd={(lines, message) => save(lines.map(toChange), { message })}
        onChangeLines={openLines}
      />
      {lineChoice}
    </>
  );
}
