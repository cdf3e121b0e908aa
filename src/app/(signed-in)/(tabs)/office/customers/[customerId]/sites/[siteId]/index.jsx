import { useLocalSearchParams } from "expo-router";
import SiteDetail from "@/components/office/customers/SiteDetail";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeQuery } from "@/hooks/useOffice";

export default function SiteRoute() {
  const { t } = useWording();
  const { siteId } = useLocalSearchParams();
  return (
    <LoadedScreen query={useOfficeQuery(`/office/sites/${siteId}`)} title={t("directory.sites.title")}>
      {(site) => <SiteDetail site={site} />}
    </LoadedScreen>
  );
}
