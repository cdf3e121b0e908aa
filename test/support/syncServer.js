import { spawnServer } from "./processes.js";

/** The production entry as a child process. It requires mail settings, but sync sends no mail. */
export const spawnSyncServer = (databaseUrl) =>
  spawnServer({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: "5",
    SIGN_INS_PER_MINUTE: "10000",
    SMTP_URL: "smtp://mail.invalid",
    MAIL_FROM: "app@example.com",
  });
