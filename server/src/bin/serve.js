import { createSenders } from "../messages/senders.js";
import { startServer } from "../server.js";
import { readSenderSettings, readSettings } from "../settings.js";
import { explainFailure } from "./explainFailure.js";

try {
  const settings = readSettings(process.env);
  const app = await startServer({ settings, senders: createSenders(readSenderSettings(process.env)) });

  // Open requests and tasks finish first. The same signal a second time ends the process at once.
  const signal = await new Promise((resolve) => process.once("SIGINT", resolve).once("SIGTERM", resolve));
  app.log.info({ signal }, "Shutting down");
  await app.close();
} catch (error) {
  explainFailure(error);
}
