import { deleteOldAttempts } from "./attempts.js";
import { routes } from "./routes.js";
import { deleteExpiredTokens } from "./tokens.js";

async function tidy(db) {
  await deleteOldAttempts(db);
  await deleteExpiredTokens(db);
}

export default { routes, tidy };
