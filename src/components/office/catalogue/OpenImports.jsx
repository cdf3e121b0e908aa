import { router } from "expo-router";
import Card from "@/components/ui/Card";
import Heading from "@/components/ui/Heading";
import Pill from "@/components/ui/Pill";
import Progress from "@/components/ui/Progress";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { isWorking, useOpenImports } from "@/hooks/catalogue/useOfficeCatalogue";
import { importRoute } from "./catalogueRoutes";

const NAMED_FILES = 3;

function ImportCard({ entry }) {
  const { t } = useWording();
  const label = t(`catalogue.imports.states.${entry.state}`);
  const { fileNames } = entry;
  return (
    <Card onPress={() => router.navigate(importRoute(entry.id))}>
      <Text variant="strong">{entry.supplierName}</Text>
      <Text variant="small" color="muted">
        {fileNames.slice(0, NAMED_FILES).join(", ")}
        {fileNames.length > NAMED_FILES && " …"}
      </Text>
      {isWorking(entry) ? (
        <Progress label={label} share={entry.progress} />
      ) : (
        <Pill label={label} tone={entry.state === "failed" ? "bad" : "waiting"} />
      )}
    </Card>
  );
}

export default function OpenImports() {
  const { t } = useWording();
  const imports = useOpenImports().data ?? [];
  if (imports.length === 0) return null;
  return (
    <>
      <Heading>{t("catalogue.imports.title")}</Heading>
      {imports.map((entry) => (
        <ImportCard key={entry.id} entry={entry} />
      ))}
    </>
  );
}
