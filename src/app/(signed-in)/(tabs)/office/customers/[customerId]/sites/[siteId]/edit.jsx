import { useLocalSearchParams } from "expo-router";
import SiteForm from "@/components/office/customers/SiteForm";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeQuery } from "@/hooks/useOffice";

export default function EditSiteRoute() {
  const { t } = useWording();
  const { siteId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useOfficeQuery(`/office/sites/${siteId}`)} title={t("directory.edit.site")}>
      {(site) => <SiteForm site={site} />}
    </LoadedScreen>
  );
}
