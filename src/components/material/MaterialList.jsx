import { isLocked } from "@voltdocket/domain/jobs";
import { sumLines } from "@voltdocket/domain/material";
import { router } from "expo-router";
import { useState } from "react";
import LockedBanner from "@/components/jobs/LockedBanner";
import { SECTION_ICONS } from "@/components/jobs/sectionIcons";
import { useJobActions } from "@/components/jobs/useJobActions";
import EmptyState from "@/components/ui/EmptyState";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { formRoute, sectionRoute } from "@/utils/routes";
import LineChoice from "./LineChoice";

/** A job's material, with the lines of one article, unit and price summed. */
export default function MaterialList({ job, records }) {
  const { t, format } = useWording();
  const { addMaterial } = useJobActions();
  const [unfolded, setUnfolded] = useState(null);
  const sums = sumLines(records.materialLine);

  function openLine(line) {
    setUnfolded(null);
    router.navigate(formRoute("materialLine", line));
  }
  const openSum = (sum) => (sum.lines.length === 1 ? openLine(sum.lines[0]) : setUnfolded(sum));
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
            onPress={isLocked(job) ? undefined : () => openSum(sum)}
          />
        ))}
      </RowCard>
      {unfolded && <LineChoice sum={unfolded} onChoose={openLine} onClose={() => setUnfolded(null)} />}
    </Screen>
  );
}
