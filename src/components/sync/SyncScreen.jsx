import Heading from "@/components/ui/Heading";
import List from "@/components/ui/List";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useProblemItems } from "@/hooks/sync/useSyncItems";
import ConflictCard from "./ConflictCard";
import DownloadCard from "./DownloadCard";
import LostEntryCard from "./LostEntryCard";
import ProblemCard from "./ProblemCard";
import RestoreCard from "./RestoreCard";
import SyncCard from "./SyncCard";
import WaitingList from "./WaitingList";

function renderItem(item) {
  if (item.kind === "conflict") return <ConflictCard item={item} />;
  if (item.kind === "lost") return <LostEntryCard item={item} />;
  return <ProblemCard item={item} />;
}

export default function SyncScreen() {
  const { t } = useWording();
  const query = useProblemItems();
  const problems = query.data ?? [];

  return (
    <Screen level="tab" title={t("common.tabs.sync")} scrolls={false}>
      <List
        query={query}
        renderItem={renderItem}
        header={
          <>
            <SyncCard />
            <DownloadCard />
            {problems.length > 0 && <Heading>{t("sync.pleaseCheck")}</Heading>}
            <RestoreCard items={problems.filter((item) => item.kind === "lost")} />
          </>
        }
        footer={<WaitingList />}
      />
    </Screen>
  );
}
