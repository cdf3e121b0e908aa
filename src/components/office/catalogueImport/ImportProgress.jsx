import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Progress from "@/components/ui/Progress";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

export default function ImportProgress({ delivery, isOutOfReach, onCancel }) {
  const { t } = useWording();
  const { state, progress, supplierName, fileNames } = delivery;
  const isReading = state === "reading";

  return (
    <Screen
      title={isReading ? t("catalogueImport.check.title") : t("catalogueImport.used.title")}
      subtitle={t("catalogueImport.step", { step: isReading ? 2 : 3 })}
    >
      <Card title={supplierName}>
        <Text>{fileNames.join(", ")}</Text>
        <Progress
          label={t(`catalogueImport.progress.${state}`, { percent: Math.floor(progress * 100) })}
          share={progress}
        />
      </Card>
      {/* Cancel stays clear of the footer, where a second tap on "Use this catalogue" would land. */}
      <Banner
        icon={isOutOfReach ? "cloud-off-outline" : undefined}
        message={isOutOfReach ? t("catalogueImport.outOfReach") : t("catalogueImport.mayLeave")}
        action={{ label: t("catalogueImport.cancel"), onPress: onCancel }}
      />
    </Screen>
  );
}
