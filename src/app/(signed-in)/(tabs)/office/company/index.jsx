import CompanyOverview from "@/components/office/company/CompanyOverview";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeQuery } from "@/hooks/useOffice";

export default function CompanyRoute() {
  const { t } = useWording();
  return (
    <LoadedScreen query={useOfficeQuery("/office/company")} title={t("common.officeSections.company")} level="section">
      {(company) => <CompanyOverview company={company} />}
    </LoadedScreen>
  );
}
