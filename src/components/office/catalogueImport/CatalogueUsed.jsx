import ImportFinished from "@/components/office/importing/ImportFinished";
import { useWording } from "@/contexts/WordingContext";
import { outcomeOf } from "./outcome";

export default function CatalogueUsed({ delivery: { counts, isCompleteList, supplierName } }) {
  const { t, format } = useWording();
  const { noLongerSold, hasChanges } = outcomeOf(counts, isCompleteList);
  const [added, changed, gone] = [counts.new, counts.changed, noLongerSold].map((count) => format.number(count));

  return (
    <ImportFinished
      title={t("catalogueImport.used.title")}
      heading={t("catalogueImport.used.heading", { supplier: supplierName })}
      result={t("catalogueImport.used.result", { added, changed, gone })}
      hasChanges={hasChanges}
      home="/office/catalogue"
    />
  );
}
