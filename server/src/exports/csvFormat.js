const EXCEL_FORMATS_BY_LANGUAGE = {
  de: { separator: "semicolon", decimalMark: "comma" },
  en: { separator: "comma", decimalMark: "point" },
};

/** Uses the invitation language of the company's first user, so that later team changes do not affect it. */
async function findDefaultFormat(db, companyId) {
  const { language } = await db.get(
    "SELECT language FROM users WHERE company_id = $1 ORDER BY created_at, id LIMIT 1",
    [companyId],
  );
  return EXCEL_FORMATS_BY_LANGUAGE[language];
}

export async function findCsvFormat(db, companyId) {
  const chosen = await db.get(
    "SELECT separator, decimal_mark FROM office_settings WHERE company_id = $1 AND separator IS NOT NULL",
    [companyId],
  );
  return chosen ?? findDefaultFormat(db, companyId);
}

export const saveCsvFormat = (db, companyId, { separator, decimalMark }) =>
  db.get(
    `INSERT INTO office_settings (company_id, separator, decimal_mark) VALUES ($1, $2, $3)
     ON CONFLICT (company_id) DO UPDATE SET separator = $2, decimal_mark = $3
     RETURNING separator, decimal_mark`,
    [companyId, separator, decimalMark],
  );
