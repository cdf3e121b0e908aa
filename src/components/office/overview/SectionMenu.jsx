import { router } from "expo-router";
import UnlicensedBanner from "@/components/office/jobs/UnlicensedBanner";
import { OFFICE_SECTIONS } from "@/components/office/sections";
import SetupChecklist from "@/components/office/setup/SetupChecklist";
import LicenceBanner from "@/components/ui/LicenceBanner";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useSectionCounts } from "@/hooks/office/useOfficeSummary";

function SectionRow({ section, icon, count = 0 }) {
  const { t, format } = useWording();
  return (
    <Row
      icon={icon}
      title={t(`common.officeSections.${section}`)}
      detail={count === 0 && t(`common.officePurposes.${section}`)}
      onPress={() => router.navigate(`/office/${section}`)}
    >
      {count > 0 && <Pill tone="waiting" label={t("office.overview.waiting", { number: format.number(count) })} />}
    </Row>
  );
}

/** The Office tab's first screen on a phone. */
export default function SectionMenu() {
  const { t } = useWording();
  const counts = useSectionCounts();
  return (
    <Screen level="tab" title={t("common.tabs.office")}>
      <LicenceBanner isSmall />
      <UnlicensedBanner message={t("office.unlicensed.jobs")} />
      <SetupChecklist />
      <RowCard>
        {OFFICE_SECTIONS.map(([section, icon]) => (
          <SectionRow key={section} section={section} icon={icon} count={counts[section]} />
        ))}
      </RowCard>
    </Screen>
  );
}
