import { View } from "react-native";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Heading from "@/components/ui/Heading";
import IconDisc from "@/components/ui/IconDisc";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";

export default function SyncCard() {
  const { t } = useWording();
  const { sync } = useWorkspace();
  const { isCramped } = useLayout();
  const { icon, tone, headline, lastSync, offline, fault, pendingCount, problemCount } = useSyncSummary();
  const isIdle = pendingCount + problemCount === 0 && !offline && !fault;

  return (
    <Card>
      <View className="flex-row items-center gap-3 pb-1">
        {!isCramped && <IconDisc name={icon} tone={tone} />}
        <View className="flex-1">
          <Heading>{headline}</Heading>
          {lastSync && (
            <Text variant="small" color="muted">
              {lastSync}
            </Text>
          )}
        </View>
      </View>
      {pendingCount > 0 && <Text>{t("sync.savedHere")}</Text>}
      {isIdle && <Text>{t("sync.nothingToDo")}</Text>}
      {offline && <Banner icon="cloud-off-outline" title={offline} message={t("sync.sendsByItself")} />}
      {fault && <Banner tone="waiting" message={fault} />}
      <Button kind="main" icon="sync" label={t("sync.now")} onPress={sync.run} />
    </Card>
  );
}
