import { startTrial } from "./store.js";

const tags = ["Licence"];

async function routes(app) {
  app.get(
    "/office/licence",
    { schema: { summary: "The company's licence", tags } },
    async ({ account }) => account.licence,
  );

  app.post("/office/licence/trial", { schema: { summary: "Starts the company's one trial", tags } }, ({ account }) =>
    startTrial(app.db, account.companyId),
  );
}

export default { routes };
