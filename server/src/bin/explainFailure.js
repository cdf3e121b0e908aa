import { isDatabaseUnavailable } from "../db/database.js";

/** Ends a command with a sentence for the operator in place of a stack trace. */
export function explainFailure(error) {
  const reason = error.message || error.code;
  if (isDatabaseUnavailable(error)) console.error(`PostgreSQL does not answer at DATABASE_URL (${reason}).`);
  else console.error(error.field ? `${error.field}: ${reason}` : reason);
  process.exitCode = 1;
}
