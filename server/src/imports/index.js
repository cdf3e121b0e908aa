import { taskForStep } from "../masterData/longWork.js";
import { cancelAbandonedImports, clearImport } from "./actions.js";
import { applyImport } from "./apply.js";
import { checkInThread } from "./check/checkInThread.js";
import { routes } from "./routes.js";
import { APPLYING, READING } from "./steps.js";

export default {
  routes,
  tasks: (app) => ({
    ...taskForStep(app, READING, (row, run) => checkInThread(app.settings.databaseUrl, row, run)),
    ...taskForStep(app, APPLYING, (row, run) => applyImport(app.db, row, run)),
    clearImport: ({ id }) => clearImport(app.db, id),
  }),
  tidy: cancelAbandonedImports,
};
