import { findChecklist, hideChecklist } from "./store.js";

const described = (summary) => ({ schema: { summary, tags: ["Office setup"] } });

export async function setupRoutes(app) {
  app.get("/office/setup", described("The checklist for a new office"), ({ account }) =>
    findChecklist(app.db, account.companyId),
  );

  app.post("/office/setup/hide", described("Hides the checklist for good"), async ({ account }) => {
    await hideChecklist(app.db, account.companyId);
    return {};
  });
}
