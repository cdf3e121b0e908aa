const FIRST_PULL_DAYS = 90;
const DAY = 24 * 60 * 60_000;
const CURSOR = /^(\w+-(?:own|all))\.(\d{1,5})\.(\d{1,15})\.(\d{1,9})$/;

export const pullsOnlyOwn = (account) => account.licence.state === "unlicensed";

/**
 * A cursor holds the `scope` that it was issued for, the last `stamp` pulled, the `masterDataVersion` at that time,
 * and a `horizon`: the day before which invoiced jobs were excluded from the first pull. With another role or
 * licence it restarts from stamp 0.
 */
export function readCursor(text, account) {
  const scope = `${account.role}-${pullsOnlyOwn(account) ? "own" : "all"}`;
  const firstHorizon = Math.floor(Date.now() / DAY) - FIRST_PULL_DAYS;
  const initial = { scope, horizon: firstHorizon, stamp: 0, masterDataVersion: account.masterDataVersion };
  const match = CURSOR.exec(text ?? "");
  if (!match) return initial;
  const [horizon, stamp, masterDataVersion] = match.slice(2).map(Number);
  return match[1] === scope ? { scope, horizon, stamp, masterDataVersion } : { ...initial, horizon };
}

export const writeCursor = ({ scope, horizon, stamp, masterDataVersion }) =>
  [scope, horizon, stamp, masterDataVersion].join(".");

export const horizonDate = (cursor) => new Date(cursor.horizon * DAY);
