const STARTING_FORMAT = { separator: "semicolon", decimalMark: "comma" };

export async function findCsvFormat(db, companyId) {
  const chosen = await db.get(
    "SELECT separator, decimal_mark FROM office_settings WHERE company_id = $1 AND separator IS NOT NULL",
    [companyId],
  );
  return chosen ?? STARTING_FORMAT;
}

export const saveCsvFormat = (db, companyId, { separator, decimalMark }) =>
  db.get(
    `INSERT INTO office_settings (company_id, separator, decimal_mark) VALUES ($1, $2, $3)
     ON CONFLICT (company_id) DO UPDATE SET separator = $2, decimal_mark = $3
     RETURNING separator, decimal_mark`,
    [companyId, separator, decimalMark],
  );
