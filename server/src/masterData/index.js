import { articleRoutes } from "./articles/routes.js";
import { deliveryRoutes } from "./delivery/routes.js";
import { directoryRoutes } from "./directory/routes.js";
import { taskForStep } from "./longWork.js";
import { performRelease, RELEASING } from "./release/release.js";
import { releaseRoutes } from "./release/routes.js";

export default {
  async routes(app) {
    for (const plugin of [directoryRoutes, articleRoutes, releaseRoutes, deliveryRoutes]) await app.register(plugin);
  },
  tasks: (app) => taskForStep(app, RELEASING, (release, run) => performRelease(app.db, release, run)),
};
