import Heading from "@/components/ui/Heading";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

const ICONS = {
  customers: "account-multiple-outline",
  sites: "map-marker-outline",
  circuits: "electric-switch",
  articles: "package-variant-closed",
  productGroups: "shape-outline",
  suppliers: "truck-outline",
  activityTypes: "hammer-wrench",
  company: "office-building-outline",
};

export default function WaitingChanges({ waiting }) {
  const { t, format } = useWording();
  const kinds = Object.keys(ICONS).filter((kind) => waiting[kind] > 0);
  return (
    <>
      <Heading>{t("catalogue.release.waiting")}</Heading>
      <RowCard>
        {kinds.map((kind) => (
          <Row
            key={kind}
            icon={ICONS[kind]}
            title={t(`catalogue.release.kinds.${kind}`)}
            trailing={<Text variant="heading">{format.number(waiting[kind])}</Text>}
          />
        ))}
      </RowCard>
    </>
  );
}
