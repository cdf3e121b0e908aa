import CompanyForm from "@/components/office/company/CompanyForm";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeQuery } from "@/hooks/useOffice";

export default function CompanyDetailsRoute() {
  const { t } = useWording();
  return (
    <LoadedScreen query={useOfficeQuery("/office/company")} title={t("directory.company.title")}>
      {(company) => <CompanyForm company={company} />}
    </LoadedScreen>
  );
}
