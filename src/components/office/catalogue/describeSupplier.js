export const describeSupplier = ({ articleCount, lastImportAt }, { t, format }) =>
  [
    t("catalogue.suppliers.articleCount", { count: articleCount, number: format.number(articleCount) }),
    lastImportAt && t("catalogue.suppliers.imported", { date: format.date(lastImportAt) }),
  ]
    .filter(Boolean)
    .join(" · ");
