import { sumAmounts } from "@voltdocket/domain/materialAmounts";
import { useCallback } from "react";
import { useWording } from "@/contexts/WordingContext";

/** Returns a function that words how much of an article `lines` hold, such as "12 m on this job", or gives null. */
export function useRecordedLabels(lines, describeAmount) {
  const { format } = useWording();
  return useCallback(
    (article) => {
      const amounts = sumAmounts(lines.filter((line) => line.materialId === article.id));
      if (amounts.length === 0) return null;
      return describeAmount(amounts.map(({ quantity, unit }) => format.quantity(quantity, unit)).join(" + "));
    },
    [lines, describeAmount, format],
  );
}
