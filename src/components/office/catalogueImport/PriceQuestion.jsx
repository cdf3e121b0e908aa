import ButtonRow from "@/components/ui/ButtonRow";
import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { decimalMarkOptions } from "./priceWords";

/** Returns each possible answer as `{ label, options }`, where `options` are the reader options that it sets. */
function listAnswers({ option, params }, { currency, summary }, wording) {
  if (option === "decimalMark") {
    return decimalMarkOptions(params, currency, wording).map(({ value, label }) => ({
      label,
      options: { decimalMark: value },
    }));
  }
  const { netPrice, ...otherColumns } = summary.table.options.columns;
  return params.candidates.map(({ column, heading, example }) => ({
    label: [heading, example].filter(Boolean).join(": "),
    options: {
      columns: { ...otherColumns, ...(netPrice !== column && { netPrice }), price: column },
      priceKind: "list",
    },
  }));
}

/** Asks for the decimal mark or the price column of an ambiguous price list. */
export default function PriceQuestion({ delivery, question, discardAction, onRead, onCorrect }) {
  const wording = useWording();
  const { t, describe } = wording;
  const answerActions = listAnswers(question, delivery, wording).map(({ label, options }) => ({
    label,
    onPress: () => onRead({ ...delivery.options, ...options }),
  }));

  return (
    <Screen
      title={t("catalogueImport.question.title")}
      subtitle={t("catalogueImport.step", { step: 2 })}
      otherActions={[discardAction, { label: t("catalogueImport.columns.change"), onPress: onCorrect }]}
    >
      <Card title={describe(question)}>
        <Text color="muted">{t("catalogueImport.question.hint")}</Text>
        <ButtonRow actions={answerActions} />
      </Card>
    </Screen>
  );
}
