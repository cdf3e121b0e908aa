import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";

export default function CatalogueMissing({ list }) {
  const { t } = useWording();
  const { sync } = useWorkspace();
  const empty = (
    <EmptyState
      icon="cloud-download-outline"
      title={t("material.download.missing")}
      message={t("material.download.advice")}
      action={{ icon: "sync", label: t("material.download.sync"), onPress: () => sync.run() }}
    />
  );
  return <List query={{ data: [] }} empty={empty} {...list} />;
}
