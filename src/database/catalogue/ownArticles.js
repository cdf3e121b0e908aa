import { articlesById, isArticleOf } from "./articleRows.js";
import { spellingsOf } from "./text/spellings.js";

const LINES_LOOKED_AT = 1000;
const MOST_RECENT = 200;
const HALF_LIFE_MILLIS = 14 * 24 * 60 * 60 * 1000;

/** Each use counts, and counts half as much after a fortnight. */
async function readUsage(records) {
  const lines = await records.db.all(
    `SELECT material_id AS materialId, article_no AS articleNo, text, created_at AS createdAt FROM material_lines
     WHERE user_id = ? AND material_id IS NOT NULL ORDER BY created_at DESC LIMIT ${LINES_LOOKED_AT}`,
    [records.userId],
  );
  const usage = new Map();
  for (const line of lines) {
    const use = usage.get(line.materialId) ?? { line, uses: 0, weight: 0 };
    use.uses += 1;
    use.weight += 0.5 ** ((Date.parse(lines[0].createdAt) - Date.parse(line.createdAt)) / HALF_LIFE_MILLIS);
    usage.set(line.materialId, use);
  }
  return new Map([...usage].sort(([, left], [, right]) => right.weight - left.weight).slice(0, MOST_RECENT));
}

/**
 * What this technician uses, most first, and then their other favourites, each as `{ article, spellings }`.
 * These articles also have `uses` and `isFavourite`.
 */
export async function readOwnArticles({ master, records }) {
  const usage = await readUsage(records);
  const favourites = await records.select("favourite", "WHERE user_id = ?", [records.userId]);
  const favouriteIds = new Set(favourites.map((favourite) => favourite.materialId));
  const articles = await articlesById(master.db, [...new Set([...usage.keys(), ...favouriteIds])]);

  return articles
    .map((article) => {
      const use = usage.get(article.id);
      const uses = use && isArticleOf(use.line, article) ? use.uses : 0;
      return { ...article, uses, isFavourite: favouriteIds.has(article.id) };
    })
    .filter((article) => article.active && (article.uses > 0 || article.isFavourite))
    .map((article) => ({ article, spellings: spellingsOf(article) }));
}
