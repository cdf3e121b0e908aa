import { useState } from "react";
import { View } from "react-native";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import SearchField from "@/components/ui/SearchField";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useSiteSearch } from "@/hooks/jobs/useJobs";
import { placeOf } from "./placeOf";

const SHOWN = 4;

/** Finds a customer's site among those on this phone. One tap chooses both. */
export default function SiteSearch({ onChoose }) {
  const { t } = useWording();
  const [search, setSearch] = useState("");
  const sites = useSiteSearch(search, SHOWN + 1).data;

  return (
    <View className="gap-2">
      <SearchField label={t("jobs.form.searchSites")} value={search} onChangeText={setSearch} />
      <RowCard>
        {sites?.slice(0, SHOWN).map((site) => (
          <Row
            key={site.id}
            title={site.customerName}
            detail={placeOf({ siteLabel: site.label, siteAddress: site.addressText })}
            onPress={() => onChoose(site)}
          />
        ))}
      </RowCard>
      {sites?.length === 0 && <Text color="muted">{t(search ? "jobs.form.noSiteFound" : "jobs.form.noSites")}</Text>}
      {sites?.length > SHOWN && (
        <Text variant="small" color="muted">
          {t("jobs.form.moreSites")}
        </Text>
      )}
    </View>
  );
}
