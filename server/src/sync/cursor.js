const FIRST_PULL_DAYS = 90;
const DAY = 24 * 60 * 60_000;
const CURSOR = /^(\w+-(?:own|all))\.(\d{1,5})\.(\d{1,15})$/;

export const pullsOnlyOwn = (account) => account.licence.state === "unlicensed";

/**
 * A cursor holds the `scope` that it was made for, the last `stamp` pulled, and a `horizon`: the day before which
 * invoiced jobs were left out of the first pull. With another role or licence it starts again from stamp 0.
 */
export function readCursor(text, account) {
  const scope = `${account.role}-${pullsOnlyOwn(account) ? "own" : "all"}`;
  const [, oldScope, horizon = Math.floor(Date.now() / DAY) - FIRST_PULL_DAYS, stamp] = CURSOR.exec(text ?? "") ?? [];
  return { scope, horizon: Number(horizon), stamp: scope === oldScope ? Number(stamp) : 0 };
}

export const writeCursor = ({ scope, horizon, stamp }) => `${scope}.${horizon}.${stamp}`;

export const horizonDate = (cursor) => new Date(cursor.horizon * DAY);
