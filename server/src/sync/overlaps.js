import { findOverlap, overlapProblem } from "@voltdocket/domain/times";

/** The user's stored time entries that any of these could overlap. */
export async function findNeighbours(tx, userId, entries) {
  if (entries.length === 0) return [];
  const instants = entries.flatMap(({ start, end }) => [start, end ?? start]).sort();
  return tx.all(
    `SELECT id, user_id, job_id, type, start, "end" FROM time_entries
     WHERE user_id = $1 AND ("end" IS NULL OR ("end" > $2 AND start <= $3))`,
    [userId, instants[0], instants.at(-1)],
  );
}

const areApart = (entry, other) => entry.end && other.end && (entry.end <= other.start || other.end <= entry.start);

/** The last op whose time entry overlaps another in the state that all `versions` would leave, with the problem. */
export function findLastOverlap(versions, neighbours) {
  const times = versions.filter(({ entity }) => entity === "timeEntry");
  const entries = new Map([...neighbours, ...times.map(({ record }) => record)].map((entry) => [entry.id, entry]));
  const remaining = [...entries.values()].filter((entry) => !entry.deleted);
  for (const { opId, record } of times.filter(({ record }) => !record.deleted).reverse()) {
    const nearby = remaining.filter((other) => !areApart(record, other));
    const other = findOverlap(record, nearby);
    if (other) return { opId, problem: overlapProblem(other) };
  }
  return null;
}
