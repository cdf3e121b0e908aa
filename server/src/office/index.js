import { attentionRoutes } from "./attention/routes.js";
import { jobRoutes } from "./jobs/routes.js";
import { orderRoutes } from "./orders/routes.js";
import { setupRoutes } from "./setup/routes.js";
import { summaryRoutes } from "./summary/routes.js";

async function routes(app) {
  for (const part of [jobRoutes, attentionRoutes, orderRoutes, setupRoutes, summaryRoutes]) await app.register(part);
}

export default { routes };
