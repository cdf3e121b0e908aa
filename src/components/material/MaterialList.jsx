import { isLocked } from "@voltdocket/domain/jobs";
import { sumLines } from "@voltdocket/domain/material";
import { router } from "expo-router";
import LockedBanner from "@/components/jobs/LockedBanner";
import { SECTION_ICONS } from "@/components/jobs/sectionIcons";
import { useJobActions } from "@/components/jobs/useJobActions";
import EmptyState from "@/components/ui/EmptyState";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { sectionRoute } from "@/utils/routes";
import { useLineOpener } from "./useLineOpener";

/** A job's material, with the lines of one article, unit and price summed. */
export default function MaterialList({ job, records }) {
  const { t, format } = useWording();
  const { addMaterial } = useJobActions();
  const { openLines, lineChoice } = useLineOpener();
  const sums = sumLines(records.materialLine);

  const saveAsSet = () => router.navigate(`${sectionRoute("materialLine", job.id)}/set`);

  return (
    <Screen
      title={t("jobs.sections.materialLine")}
      subtitle={job.title}
      mainAction={!isLocked(job) && addMaterial(job)}
      otherActions={[sums.length > 0 && { label: t("material.sets.saveAs"), onPress: saveAsSet }]}
    >
      <LockedBanner job={job} />
      {sums.length === 0 && (
        <EmptyState
          icon={SECTION_ICONS.materialLine}
          title={t("material.lines.none")}
          message={isLocked(job) ? null : t("material.lines.advice")}
        />
      )}
      <RowCard>
        {sums.map((sum) => (
          <Row
            key={sum.id}
            title={sum.text}
            detail={sum.articleNo || t("material.lines.typedIn")}
            trailing={<Pill label={format.quantity(sum.quantity, sum.unit)} />}
            onPress={isLocked(job) ? undefined : () => openLines(sum.lines)}
          />
        ))}
      </RowCard>
      {lineChoice}
    </Screen>
  );
}
