/** Selects the groups of JSON list $2 that supplier $1 lacks, or has under another name. */
const CHANGED_GROUPS = `
  SELECT listed.main_code, listed.code, coalesce(listed.name, nullif(listed.code, ''), listed.main_code) AS name
  FROM json_to_recordset($2) AS listed (main_code text, code text, name text)
  LEFT JOIN product_groups stored ON (supplier_id, stored.main_code, stored.code) = ($1, listed.main_code, listed.code)
  WHERE stored.id IS NULL OR stored.name <> listed.name`;

/** Each group once, and a main group for every subgroup. */
function toGroupList(groups) {
  const parents = groups.map(({ mainGroup }) => ({ mainGroup }));
  const rows = [...parents, ...groups].map(({ mainGroup, subGroup, name }) => ({
    main_code: mainGroup,
    code: subGroup ?? "",
    name,
  }));
  return JSON.stringify([...new Map(rows.map((row) => [`${row.main_code}\n${row.code}`, row])).values()]);
}

export async function countChangedGroups(tx, supplierId, groups) {
  return (await tx.get(`SELECT count(*) FROM (${CHANGED_GROUPS}) changed`, [supplierId, toGroupList(groups)])).count;
}

/** A group that comes without a name keeps the one it has, or goes by its code. */
export async function saveGroups(tx, supplierId, groups) {
  await tx.run(
    `INSERT INTO product_groups (supplier_id, main_code, code, name)
     SELECT $1::integer, * FROM (${CHANGED_GROUPS}) changed ORDER BY main_code, code
     ON CONFLICT (supplier_id, main_code, code) DO UPDATE SET name = excluded.name`,
    [supplierId, toGroupList(groups)],
  );
  await tx.run(
    `UPDATE product_groups child
     SET parent_id = (SELECT id FROM product_groups WHERE (supplier_id, main_code, code) = ($1, child.main_code, ''))
     WHERE supplier_id = $1 AND code <> '' AND parent_id IS NULL`,
    [supplierId],
  );
}
