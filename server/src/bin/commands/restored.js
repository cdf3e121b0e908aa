import { Command } from "commander";
import { startNewEpoch } from "../../sync/epoch.js";
import { withDatabase } from "../withDatabase.js";

export default new Command("restored")
  .description("run once after restoring a backup, before any server starts")
  .action(async () => {
    await withDatabase(startNewEpoch);
    console.log("You can start the servers. At its next sync, each phone will offer what the backup lacks.");
  });
