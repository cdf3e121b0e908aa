import UnreadableRows from "@/components/office/importing/UnreadableRows";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeList } from "@/hooks/useOffice";

export default function UnreadableCatalogueRows({ importId, onBack }) {
  const { t } = useWording();
  const query = useOfficeList(`/office/imports/${importId}/unreadable`, {}, { refetchInterval: false, gcTime: 0 });
  return <UnreadableRows query={query} explanation={t("catalogueImport.unreadable.articles")} onBack={onBack} />;
}
