import { router } from "expo-router";
import LicenceBanner from "@/components/ui/LicenceBanner";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { OFFICE_SECTIONS } from "./sections";
import SetupChecklist from "./setup/SetupChecklist";

export default function OfficeHome() {
  const { t } = useWording();
  const { isPane } = useLayout();
  return (
    <Screen level="tab" title={t(isPane ? "common.officeStart" : "common.tabs.office")}>
      {!isPane && <LicenceBanner />}
      <SetupChecklist />
      <RowCard>
        {OFFICE_SECTIONS.map(([section, icon]) => (
          <Row
            key={section}
            icon={icon}
            title={t(`common.officeSections.${section}`)}
            detail={t(`common.officePurposes.${section}`)}
            onPress={() => router.navigate(`/office/${section}`)}
          />
        ))}
      </RowCard>
    </Screen>
  );
}
