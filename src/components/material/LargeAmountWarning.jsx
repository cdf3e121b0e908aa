import { isUnusuallyLarge } from "@voltdocket/domain/materialAmounts";
import { parseDecimal } from "@voltdocket/domain/numbers";
import { useWatch } from "react-hook-form";
import Banner from "@/components/ui/Banner";
import { useWording } from "@/contexts/WordingContext";

/** Shows nothing while the form's quantity is a usual one. */
export default function LargeAmountWarning({ form }) {
  const { t, format } = useWording();
  const [typed, unit] = useWatch({ control: form.control, name: ["quantity", "unit"] });
  const quantity = parseDecimal(typed);
  if (quantity === null || !isUnusuallyLarge(quantity, unit)) return null;
  return (
    <Banner
      tone="waiting"
      message={t("material.unusuallyLarge", { amount: format.quantity(Number(quantity), unit) })}
    />
  );
}
