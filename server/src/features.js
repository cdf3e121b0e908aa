import accounts from "./accounts/index.js";
import customerImports from "./customerImports/index.js";
import jobExports from "./exports/index.js";
import health from "./http/health.js";
import imports from "./imports/index.js";
import licence from "./licence/index.js";
import masterData from "./masterData/index.js";
import messages from "./messages/index.js";
import office from "./office/index.js";
import sync from "./sync/index.js";
import team from "./team/index.js";
import uploads from "./uploads/index.js";

/**
 * A feature has any of: `routes`, a Fastify plugin; `tasks`, a function from the app to its background tasks;
 * and `tidy(db)`, which each server calls every hour.
 */
export const FEATURES = [
  health,
  accounts,
  messages,
  team,
  licence,
  uploads,
  sync,
  masterData,
  imports,
  customerImports,
  office,
  jobExports,
];
