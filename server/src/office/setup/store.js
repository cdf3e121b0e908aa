/** Which steps of setting up are done. A trial that has run out was still started. */
export async function findChecklist(db, companyId) {
  const { isHidden, ...done } = await db.get(
    `SELECT EXISTS (SELECT FROM company_details WHERE company_id = $1) AS company,
       EXISTS (SELECT FROM sites WHERE company_id = $1) AS customers,
       EXISTS (SELECT FROM suppliers WHERE company_id = $1 AND article_count > 0) AS catalogue,
       (SELECT count(*) > 1 FROM users WHERE company_id = $1) AS team,
       licence_state = 'licensed' OR trial_ends_at IS NOT NULL AS licence,
       master_data_version > 0 AS release,
       EXISTS (SELECT FROM office_settings WHERE company_id = $1 AND checklist_hidden) AS is_hidden
     FROM companies WHERE id = $1`,
    [companyId],
  );
  return { done, isHidden };
}

export const hideChecklist = (db, companyId) =>
  db.run(
    `INSERT INTO office_settings (company_id, checklist_hidden) VALUES ($1, true)
     ON CONFLICT (company_id) DO UPDATE SET checklist_hidden = true`,
    [companyId],
  );
