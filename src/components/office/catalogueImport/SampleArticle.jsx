import { View } from "react-native";
import Pill from "@/components/ui/Pill";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { priceInWords } from "./priceWords";
import SampleColumns from "./SampleColumns";

/** The old value of everything visible that changes. */
function differences(article, currency, wording) {
  const { t, format } = wording;
  const { old } = article;
  const hasSameTerms = old.priceBasis === article.priceBasis && old.priceKind === article.priceKind;
  const oldPrice = priceInWords(hasSameTerms ? { price: old.price } : old, currency, wording);
  const was = (value) => t("catalogueImport.samples.was", { value });
  const labels = [
    !old.active && t("catalogueImport.samples.soldAgain"),
    old.articleNo !== article.articleNo && t("catalogueImport.samples.wasNumber", { number: old.articleNo }),
    old.price === null && article.price !== null && t("catalogueImport.samples.hadNoPrice"),
    old.price !== null && (!hasSameTerms || Number(old.price) !== Number(article.price)) && was(oldPrice),
    old.unit !== article.unit && was(format.unit(old.unit)),
    old.text !== article.text && t("catalogueImport.samples.newText"),
  ].filter(Boolean);
  return labels.length > 0 ? labels : [t("catalogueImport.samples.newDetails")];
}

function pillsOf(sample, currency, wording) {
  if (sample.change === "changed")
    return differences(sample, currency, wording).map((label) => ({ label, tone: "waiting" }));
  if (sample.change === "new") return [{ label: wording.t("catalogueImport.counts.new"), tone: "good" }];
  return [{ label: wording.t("catalogueImport.counts.noLongerSold"), tone: "bad" }];
}

export default function SampleArticle({ sample, currency, isTable }) {
  const wording = useWording();
  const unit = wording.format.unit(sample.unit);
  const price = priceInWords(sample, currency, wording);
  const pills = pillsOf(sample, currency, wording).map((pill) => <Pill key={pill.label} {...pill} />);

  if (isTable) {
    return (
      <SampleColumns number={sample.articleNo} text={sample.text} unit={unit} price={price}>
        {pills}
      </SampleColumns>
    );
  }
  return (
    <View className="gap-1 py-3">
      <Text variant="strong">{sample.text}</Text>
      <Text variant="small" color="muted">
        {[sample.articleNo, unit, price].join(" · ")}
      </Text>
      <View className="flex-row flex-wrap gap-1">{pills}</View>
    </View>
  );
}
