import { router } from "expo-router";
import ButtonRow from "@/components/ui/ButtonRow";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

/** Asks which job a timer is for. */
export default function JobChooser({ type, jobs, onChoose, onClose }) {
  const { t } = useWording();
  const isDriveBack = (job) => type === "travel" && job.status === "completed";

  function addJob() {
    onClose();
    router.navigate("/jobs/new");
  }

  return (
    <Sheet
      title={t("today.whichJob")}
      onClose={onClose}
      footer={
        <ButtonRow
          actions={[
            { icon: "plus", label: t("jobs.new"), onPress: addJob },
            { label: t("common.cancel"), onPress: onClose },
          ]}
        />
      }
    >
      {jobs.length === 0 && <Text color="muted">{t("today.noOpenJob")}</Text>}
      <RowCard>
        {jobs.map((job) => (
          <Row
            key={job.id}
            title={job.title}
            detail={isDriveBack(job) ? t("today.driveBack", { customer: job.customerName }) : job.customerName}
            onPress={() => onChoose(job)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
