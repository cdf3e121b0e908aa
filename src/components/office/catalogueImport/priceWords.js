import { toHundredths } from "@voltdocket/domain/numbers";

/** "€85.00 per 100", "€3.10 net" or "No price". */
export function priceInWords({ price, priceBasis, priceKind }, currency, { t, format }) {
  if (price === null) return t("catalogueImport.price.none");
  const parts = [
    format.money(price, currency),
    priceKind === "net" && t("catalogueImport.price.net"),
    priceBasis > 1 && t("catalogueImport.price.per", { basis: format.number(priceBasis) }),
  ];
  return parts.filter(Boolean).join(" ");
}

/** The two meanings of a price such as 1.234. The smaller is rounded, or it would look just like the question. */
export const decimalMarkOptions = ({ readings }, currency, { t, format }) =>
  Object.entries(readings)
    .sort(([, left], [, right]) => left - right)
    .map(([mark, price]) => {
      const amount = format.money(toHundredths(price), currency);
      const isExact = Number(toHundredths(price)) === Number(price);
      return { value: mark, label: isExact ? amount : t("catalogueImport.price.about", { amount }) };
    });
