import { readArticles } from "./articleRows.js";

const PAGE_SIZE = 50;

const hasArticles = (group) => `EXISTS (SELECT 1 FROM articles WHERE group_id = ${group}.id AND articles.active)`;

/** The groups under one, or with null the main groups. Empty ones are left out. */
export const groupsUnder = (db, parentId) =>
  db.all(
    `SELECT shown.id, shown.name, suppliers.name AS supplierName
     FROM product_groups AS shown JOIN suppliers ON suppliers.id = shown.supplier_id
     WHERE shown.parent_id IS ? AND shown.active AND (${hasArticles("shown")} OR EXISTS (
       SELECT 1 FROM product_groups AS below WHERE below.parent_id = shown.id AND ${hasArticles("below")}))
     ORDER BY suppliers.name, shown.name`,
    [parentId],
  );

/** A page of a group's articles in the supplier's order, shaped like a page of search results. */
export async function articlesInGroup(db, groupId, afterId = 0) {
  const articles = await readArticles(
    db,
    `SELECT id FROM articles WHERE group_id = ? AND active AND id > ? ORDER BY id LIMIT ${PAGE_SIZE}`,
    [groupId, afterId],
  );
  const last = articles[PAGE_SIZE - 1];
  return { articles, more: last ? () => articlesInGroup(db, groupId, last.id) : null };
}
