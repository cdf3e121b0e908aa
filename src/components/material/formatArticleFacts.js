/** Joins the number, list price or unit, and supplier of an article or a line. A net price is never included. */
export function formatArticleFacts(article, { currency, supplierCount }, { t, format }) {
  const { articleNo, supplierName, price, priceKind, priceBasis, unit, metalSurcharge } = article;
  const showsPrice = price != null && priceKind === "list" && Boolean(currency);
  const basis = priceBasis === 1 ? format.unit(unit) : format.quantity(priceBasis, unit);

  const facts = [
    articleNo,
    showsPrice
      ? t("material.price", { price: format.money(price, currency), basis })
      : t("material.perUnit", { unit: format.unit(unit) }),
    showsPrice && metalSurcharge && t("material.metalSurcharge"),
    supplierCount > 1 && supplierName,
  ];
  return facts.filter(Boolean).join(" · ");
}
