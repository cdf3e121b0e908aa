import ButtonRow from "@/components/ui/ButtonRow";
import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { decimalMarkOptions } from "./priceWords";

export default function DecimalMarkQuestion({ delivery, question, discardAction, onRead, onCorrect }) {
  const wording = useWording();
  const { t, describe } = wording;
  const answers = decimalMarkOptions(question.params, delivery.currency, wording).map(({ value, label }) => ({
    label,
    onPress: () => onRead({ ...delivery.options, decimalMark: value }),
  }));

  return (
    <Screen
      title={t("catalogueImport.question.title")}
      subtitle={t("catalogueImport.step", { step: 2 })}
      otherActions={[discardAction, { label: t("catalogueImport.columns.change"), onPress: onCorrect }]}
    >
      <Card title={describe(question)}>
        <Text color="muted">{t("catalogueImport.question.hint")}</Text>
        <ButtonRow actions={answers} />
      </Card>
    </Screen>
  );
}
