import { useState } from "react";
import Button from "@/components/ui/Button";
import RowCard from "@/components/ui/RowCard";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import SampleArticle from "./SampleArticle";
import SampleColumns from "./SampleColumns";

const FIRST_OF_EACH_CHANGE = 3;
const TABLE_ROOM = 1000;
const ORDER = ["changed", "new", "deleted", "missing"];

/** A few articles of each kind of change: a table where there is room for one, and else a list. */
export default function SampleArticles({ samples, currency }) {
  const { t } = useWording();
  const isTable = useLayout().room >= TABLE_ROOM;
  const [limit, setLimit] = useState(FIRST_OF_EACH_CHANGE);
  const shown = ORDER.flatMap((change) => samples.filter((sample) => sample.change === change).slice(0, limit));
  if (shown.length === 0) return null;

  return (
    <RowCard>
      {isTable && (
        <SampleColumns
          variant="label"
          number={t("catalogueImport.samples.number")}
          text={t("catalogueImport.fields.text")}
          unit={t("catalogueImport.fields.unit")}
          price={t("catalogueImport.fields.price")}
        />
      )}
      {shown.map((sample) => (
        <SampleArticle key={`${sample.change} ${sample.articleNo}`} {...{ sample, currency, isTable }} />
      ))}
      {shown.length < samples.length && (
        <Button kind="link" label={t("catalogueImport.samples.more")} onPress={() => setLimit(Infinity)} />
      )}
    </RowCard>
  );
}
