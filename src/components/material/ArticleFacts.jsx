import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useCatalogueSummary } from "@/hooks/material/useCatalogue";

/** Number, supplier and list price of an article or a line. What the contractor pays is never shown. */
export default function ArticleFacts({ article, ...text }) {
  const { t, format } = useWording();
  const { currency, supplierCount } = useCatalogueSummary().data ?? {};
  const { articleNo, supplierName, price, priceKind, priceBasis, unit, metalSurcharge } = article;
  const showsPrice = price != null && priceKind === "list" && Boolean(currency);
  const basis = priceBasis === 1 ? format.unit(unit) : format.quantity(priceBasis, unit);

  const facts = [
    articleNo,
    supplierCount > 1 && supplierName,
    showsPrice && t("material.price", { price: format.money(price, currency), basis }),
    showsPrice && metalSurcharge && t("material.metalSurcharge"),
  ];
  return (
    <Text variant="small" color="muted" {...text}>
      {facts.filter(Boolean).join(" · ")}
    </Text>
  );
}
