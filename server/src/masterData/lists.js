import { optionalText } from "@voltdocket/domain/fields";
import { z } from "zod";

const MAX_SEARCH_WORDS = 10;

export const pageQuery = z.object({
  after: z.coerce.number().int().min(0).max(10_000_000).default(0),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const searchQuery = pageQuery.extend({ search: optionalText(200) });

export const integerParam = z.coerce.number().pipe(z.int32().positive());

/** Runs an ordered query for one page, and says where the next one starts. */
export async function selectPage(db, sql, params, { after, limit }) {
  const paged = `${sql} OFFSET $${params.length + 1} LIMIT $${params.length + 2}`;
  const rows = await db.all(paged, [...params, after, limit + 1]);
  return { items: rows.slice(0, limit), next: rows.length > limit ? after + limit : null };
}

/** SQL that holds when `buildCondition(likePattern)` holds for every word of `search`. Appends the words to `params`. */
export function matchEveryWord(search, params, buildCondition) {
  const words = search.split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_WORDS);
  const conditions = words.map((word) => `(${buildCondition(`contains_pattern(fold_text($${params.push(word)}))`)})`);
  return conditions.join(" AND ") || "true";
}

/** SQL that holds when `foldedText` contains every word of the search. Appends the words to `params`. */
export const containsWords = (foldedText, search, params) =>
  matchEveryWord(search, params, (pattern) => `${foldedText} LIKE ${pattern}`);
