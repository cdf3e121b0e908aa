import { Command } from "commander";
import { revokeAllSessions } from "../../accounts/sessions.js";
import { startNewEpoch } from "../../sync/epoch.js";
import { withDatabase } from "../withDatabase.js";

export default new Command("restored")
  .description("run once after restoring a backup, before any server starts")
  .action(async () => {
    await withDatabase(async (db) => {
      await revokeAllSessions(db);
      await startNewEpoch(db);
    });
    console.log("You can start the servers. Each phone will ask for a sign-in, then offer what the backup lacks.");
  });
