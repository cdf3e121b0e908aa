import { useState } from "react";
import { View } from "react-native";
import SearchField from "@/components/ui/SearchField";
import { useWording } from "@/contexts/WordingContext";
import { useSiteSearch } from "@/hooks/jobs/useJobs";
import SiteResults, { MAX_SITE_RESULTS } from "./SiteResults";

/** Finds a customer's site among those on this phone. One tap chooses both. */
export default function SiteSearch({ onChoose }) {
  const { t } = useWording();
  const [search, setSearch] = useState("");
  const sites = useSiteSearch(search, MAX_SITE_RESULTS + 1).data;

  return (
    <View className="gap-2">
      <SearchField label={t("jobs.form.searchSites")} value={search} onChangeText={setSearch} />
      {sites && (
        <SiteResults sites={sites} search={search} noSitesMessage={t("jobs.form.noSites")} onSelect={onChoose} />
      )}
    </View>
  );
}
