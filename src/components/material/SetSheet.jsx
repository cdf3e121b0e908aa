import { multiplyLines, setCount } from "@voltdocket/domain/materialAmounts";
import { useState } from "react";
import { View } from "react-native";
import Button from "@/components/ui/Button";
import Fact from "@/components/ui/Fact";
import { DOUBLE_TAP_MILLIS } from "@/components/ui/Tappable";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useSetActions } from "@/hooks/material/useMaterialSets";
import { useHasLasted } from "@/hooks/useHasLasted";
import AmountSheet from "./AmountSheet";

export default function SetSheet({ set, onAdd, onClose }) {
  const { t, format } = useWording();
  const { catalogue } = useWorkspace();
  const { deleteSet } = useSetActions();
  // The second tap of a double tap on the set's row must not delete it.
  const isResting = !useHasLasted(DOUBLE_TAP_MILLIS);
  const [showsLines, setShowsLines] = useState(false);

  async function add(times) {
    const lines = await catalogue.priceLines(multiplyLines(set.lines, times));
    return onAdd(lines, t("material.sets.added", { name: set.name, times }));
  }

  return (
    <AmountSheet
      isWhole
      title={set.name}
      question={t("material.sets.howMany")}
      schema={setCount}
      addLabel={(times) => t("material.sets.add", { count: Number(times) })}
      onAdd={add}
      onClose={onClose}
    >
      <View className="-mx-2 -my-2 flex-row flex-wrap justify-between gap-2">
        <Button
          kind="plain"
          aria-expanded={showsLines}
          icon={showsLines ? "chevron-up" : "chevron-down"}
          label={t("material.sets.size", { count: set.lines.length })}
          onPress={() => setShowsLines(!showsLines)}
        />
        <Button
          kind="plain"
          color="bad"
          icon="trash-can-outline"
          label={t("material.sets.delete")}
          isResting={isResting}
          onPress={() => deleteSet(set).finally(onClose)}
        />
      </View>
      {showsLines &&
        set.lines.map((line, index) => (
          <Fact key={index} label={format.quantity(line.quantity, line.unit)} value={line.text} />
        ))}
    </AmountSheet>
  );
}
