import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";
import { Problem } from "@voltdocket/domain/problem";
import { readDelivery } from "../../server/src/catalogueFiles/readDelivery.js";

/** The articles of a file, read as the office's import reads it. */
export async function readCatalogueFile(path, options) {
  const articles = [];
  const { questions } = await readDelivery([{ name: basename(path), size: (await stat(path)).size, path }], {
    options,
    onEntries: (entries) => void articles.push(...entries.filter((entry) => entry.action === "article")),
    onUnreadable: (rows) => rows.forEach((row) => console.error(`Line ${row.line}: ${Problem.from(row).message}`)),
  });
  if (questions.length > 0) throw Problem.from(questions[0]);
  return articles;
}

/** Each line is a query, a tab, and the article numbers that count as right, joined by `|`. */
export async function readQueryFile(path) {
  const lines = new TextDecoder().decode(await readFile(path)).split(/\r?\n/);
  return lines.flatMap((line, index) => {
    if (line.trim() === "") return [];
    const [text, answers] = line.split("\t");
    if (!answers) throw new Error(`Line ${index + 1} of ${path} has no tab with article numbers after it.`);
    return { text, expectedNumbers: answers.split("|").map((number) => number.trim()) };
  });
}

/** Adds to each query the `found` articles and the 1-based `rank` of the first expected one, or Infinity. */
export async function rankAnswers(searchArticles, queries) {
  const answers = [];
  for (const query of queries) {
    const found = await searchArticles(query.text);
    const index = found.findIndex((article) => query.expectedNumbers.includes(article.articleNo));
    answers.push({ ...query, found, rank: index === -1 ? Infinity : index + 1 });
  }
  return answers;
}

export const countWithin = (answers, maxRank) => answers.filter((answer) => answer.rank <= maxRank).length;
