import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { getSiteNames, placeOf } from "./placeOf";

export const MAX_SITE_RESULTS = 4;

/** The first `sites` that match `search`. `noSitesMessage` is shown when there are none without a search. */
export default function SiteResults({ sites, search, noSitesMessage, onSelect }) {
  const { t } = useWording();
  if (sites.length === 0) return <Text color="muted">{search ? t("jobs.form.noSiteFound") : noSitesMessage}</Text>;
  return (
    <>
      <RowCard>
        {sites.slice(0, MAX_SITE_RESULTS).map((site) => (
          <Row
            key={site.id}
            title={site.customerName}
            detail={placeOf(getSiteNames(site))}
            onPress={() => onSelect(site)}
          />
        ))}
      </RowCard>
      {sites.length > MAX_SITE_RESULTS && (
        <Text variant="small" color="muted">
          {t("jobs.form.moreSites")}
        </Text>
      )}
    </>
  );
}
