import { quantity as quantitySchema } from "@voltdocket/domain/fields";
import { lineFromArticle } from "@voltdocket/domain/material";
import { isUnusuallyLarge } from "@voltdocket/domain/materialAmounts";
import { useState } from "react";
import { View } from "react-native";
import Button from "@/components/ui/Button";
import Pill from "@/components/ui/Pill";
import { DOUBLE_TAP_MILLIS } from "@/components/ui/Tappable";
import { useWording } from "@/contexts/WordingContext";
import { useFavourite } from "@/hooks/material/useFavourite";
import { useHasLasted } from "@/hooks/useHasLasted";
import AmountSheet from "./AmountSheet";
import ArticleFacts from "./ArticleFacts";
import UnitSelect from "./UnitSelect";

/** `recordedLabel` words what is recorded of `article` already, if anything, and `onChangeRecorded` opens that. */
export default function ArticleSheet({ article, recordedLabel, onChangeRecorded, onAdd, onClose }) {
  const { t, format } = useWording();
  const { isFavourite, toggle } = useFavourite(article.id);
  const [unit, setUnit] = useState(article.unit);
  const isResting = !useHasLasted(DOUBLE_TAP_MILLIS);
  const inWords = (quantity) => ({ amount: format.quantity(quantity, unit) });

  function warningFor(quantity) {
    if (isUnusuallyLarge(quantity, unit)) return t("material.unusuallyLarge", inWords(quantity));
    return unit === article.unit ? null : t("material.otherUnit", { unit: format.unit(article.unit) });
  }

  return (
    <AmountSheet
      title={article.text}
      question={t("material.howMuch")}
      schema={quantitySchema}
      unit={<UnitSelect value={unit} onChange={setUnit} />}
      warningFor={warningFor}
      addLabel={(quantity) => t("material.addAmount", inWords(quantity))}
      onAdd={(quantity) =>
        onAdd(
          [lineFromArticle(article, { quantity, unit })],
          t("material.added", { ...inWords(quantity), text: article.text }),
        )
      }
      onClose={onClose}
    >
      <View className="-my-2 flex-row flex-wrap items-center gap-x-2">
        <ArticleFacts article={article} className="grow basis-36" style={{ flexShrink: 0 }} />
        <Button
          kind="plain"
          role="checkbox"
          aria-checked={isFavourite}
          icon={isFavourite ? "star" : "star-outline"}
          label={t("material.favourite")}
          isResting={isResting}
          onPress={toggle}
        />
      </View>
      {recordedLabel && (
        <View className="-mb-4 mt-2 flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="shrink">
            <Pill tone="good" icon="check" label={recordedLabel} />
          </View>
          <Button kind="link" label={t("material.change")} isResting={isResting} onPress={onChangeRecorded} />
        </View>
      )}
    </AmountSheet>
  );
}
