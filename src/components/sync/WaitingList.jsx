import { SECTION_ICONS } from "@/components/jobs/sectionIcons";
import Heading from "@/components/ui/Heading";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useWaitingItems } from "@/hooks/sync/useSyncItems";
import { useStore } from "@/hooks/useStore";
import { describeItem } from "@/services/sync/describeItems";

const ICONS = {
  ...SECTION_ICONS,
  job: "briefcase-outline",
  materialSet: "format-list-bulleted",
  favourite: "star-outline",
};

function WaitingRow({ item }) {
  const wording = useWording();
  const { title, detail } = describeItem(item, wording);
  const action = item.kind !== "upsert" && wording.t(`sync.actions.${item.kind}`);
  return <Row icon={ICONS[item.entity]} title={title} detail={[action, detail].filter(Boolean).join(" · ")} />;
}

export default function WaitingList() {
  const { t } = useWording();
  const { pendingCount } = useStore(useWorkspace().sync);
  const { data: items = [] } = useWaitingItems();
  if (items.length === 0) return null;

  return (
    <>
      <Heading>{t("sync.waitingTitle")}</Heading>
      <RowCard>
        {items.map((item) => (
          <WaitingRow key={item.id} item={item} />
        ))}
      </RowCard>
      {pendingCount > items.length && (
        <Text color="muted">{t("sync.andMore", { count: pendingCount - items.length })}</Text>
      )}
    </>
  );
}
