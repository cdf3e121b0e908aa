import { localDate, localDaySpan } from "../utils/dates.js";
import { findCandidateRowIds } from "./trigramIndex.js";

/** The job with its records as lists by entity, or null. */
export async function readJob(records, jobId) {
  const job = await records.get("job", jobId);
  return job ? { job, records: await records.ofJob(jobId) } : null;
}

/** Unfinished jobs planned for today or earlier, then those completed today. */
export async function readTodaysJobs(records, now) {
  const { start, end } = localDaySpan(now);
  const unfinished = await records.select(
    "job",
    "WHERE status IN ('open', 'in_progress') AND planned_date <= ? ORDER BY status = 'open', planned_date, created_at",
    [localDate(now)],
  );
  const completed = await records.select("job", "WHERE completed_at >= ? AND completed_at < ? ORDER BY completed_at", [
    start,
    end,
  ]);
  return [...unfinished, ...completed];
}

// LIKE ignores case only in ASCII, so each letter is matched in both cases. Brackets also disarm GLOB's wildcards.
function globOf(word) {
  const letters = [...word].map((letter) =>
    letter === "^"
      ? letter
      : `[${[...new Set([letter, letter.toLowerCase(), letter.toUpperCase()])].filter((form) => form.length === letter.length).join("")}]`,
  );
  return `*${letters.join("")}*`;
}

const SEARCHED = "(number || ' ' || title || ' ' || customer_name || ' ' || site_label || ' ' || site_address)";
const MAX_SEARCH_WORDS = 10;

/** The latest `limit` jobs that have one of `statuses`, if given, and hold every word of `search`. */
export async function findJobs(records, { statuses, search, limit }) {
  const words = search
    .split(/[\s\0]+/)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_WORDS);
  const patterns = words.map(globOf);
  const conditions = patterns.map(() => `${SEARCHED} GLOB ?`);
  const candidateRowIds = await findCandidateRowIds(records.db, "job_search", words);
  if (candidateRowIds) conditions.push(`rowid IN (${candidateRowIds})`);
  // For several statuses, the unary plus makes SQLite read jobs_by_age, which needs no sort.
  if (statuses) conditions.push(`${statuses.length > 1 ? "+" : ""}status IN (${statuses.map(() => "?")})`);
  const where = conditions.length > 0 ? `WHERE ${conditions.join(" AND ")}` : "";
  return records.select("job", `${where} ORDER BY created_at DESC LIMIT ?`, [...patterns, ...(statuses ?? []), limit]);
}
