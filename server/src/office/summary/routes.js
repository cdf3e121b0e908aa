import { countOpenTasks } from "./store.js";

export async function summaryRoutes(app) {
  app.get(
    "/office/summary",
    { schema: { summary: "Counts the jobs and orders that wait for the office", tags: ["Office jobs"] } },
    ({ account }) => countOpenTasks(app.db, account.companyId),
  );
}
