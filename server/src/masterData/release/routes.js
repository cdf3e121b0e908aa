import { readOverview } from "./overview.js";
import { startRelease } from "./release.js";

const tags = ["Master data"];

export async function releaseRoutes(app) {
  app.get(
    "/office/release",
    { schema: { summary: "See what waits for release, and which devices have which version", tags } },
    ({ account }) => readOverview(app.db, account.companyId),
  );

  app.post(
    "/office/release",
    { schema: { summary: "Release all drafts, in the background", tags } },
    async ({ account }) => {
      await startRelease(app.db, account.companyId);
      return readOverview(app.db, account.companyId);
    },
  );
}
