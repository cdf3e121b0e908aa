import { check } from "@voltdocket/domain/problem";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Sheet from "@/components/ui/Sheet";
import { DOUBLE_TAP_MILLIS } from "@/components/ui/Tappable";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { useHasLasted } from "@/hooks/useHasLasted";
import Keypad from "./Keypad";

const TALL_WINDOW = 820;

/**
 * Asks on the keypad for an amount that `schema` accepts. `addLabel` and `warningFor` are functions of a valid amount.
 * The sheet closes once `onAdd` is through, unless that gives null.
 */
export default function AmountSheet({
  title,
  question,
  schema,
  addLabel,
  warningFor,
  onAdd,
  onClose,
  children,
  ...keypad
}) {
  const { t, describe } = useWording();
  const { isCramped } = useLayout();
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  const [typed, setTyped] = useState("1");
  const [problem, setProblem] = useState(null);
  // The second tap of a double tap on a row must not hit a key or close the sheet.
  const isResting = !useHasLasted(DOUBLE_TAP_MILLIS);
  const { data: amount, problems } = check(schema, typed || "0");
  const warning = amount && warningFor?.(amount);

  async function add() {
    if (problems) return setProblem(problems[0]);
    try {
      if ((await onAdd(amount)) !== null) onClose();
    } catch (error) {
      setProblem(error);
    }
  }

  function type(next) {
    setTyped(next);
    setProblem(null);
  }

  const note = problem ? (
    <Banner tone="bad" message={describe(problem)} />
  ) : warning ? (
    <Banner tone="waiting" message={warning} />
  ) : null;
  // In a short window the sheet cannot grow, so the note takes the place of the details and the keys stay in view.
  const replacesDetails = note !== null && !isTall;
  const isSideBySide = !isTall && !isCramped;

  return (
    <Sheet
      title={title}
      onClose={() => isResting || onClose()}
      footer={
        <View className={isSideBySide ? "flex-row gap-2" : "gap-2"}>
          <Button
            kind="main"
            label={amount ? addLabel(amount) : t("material.add")}
            style={isSideBySide && { flex: 1 }}
            isResting={isResting}
            onPress={add}
          />
          <Button label={t("common.cancel")} isResting={isResting} onPress={onClose} />
        </View>
      }
    >
      {replacesDetails ? (
        note
      ) : (
        <>
          {children}
          <Text variant="strong">{question}</Text>
        </>
      )}
      <Keypad
        label={question}
        value={typed}
        onChange={type}
        isInvalid={Boolean(problem)}
        isResting={isResting}
        note={replacesDetails ? null : note}
        {...keypad}
      />
    </Sheet>
  );
}
