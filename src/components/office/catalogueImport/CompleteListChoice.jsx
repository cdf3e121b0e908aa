import Card from "@/components/ui/Card";
import Checkbox from "@/components/ui/Checkbox";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

export default function CompleteListChoice({ delivery: { counts, summary, canBeCompleteList }, value, onChange }) {
  const { t, format } = useWording();
  if (!canBeCompleteList && summary.articleCount > 0) return <Text>{t("catalogueImport.completeList.cutOff")}</Text>;
  if (counts.missing === 0) return null;

  return (
    <Card>
      <Text variant="strong">
        {t("catalogueImport.completeList.missing", { count: counts.missing, number: format.number(counts.missing) })}
      </Text>
      <Checkbox
        label={t("catalogueImport.completeList.label")}
        detail={t("catalogueImport.completeList.detail")}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
