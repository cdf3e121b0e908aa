import rateLimit from "@fastify/rate-limit";
import {
  changePasswordSchema,
  installationSchema,
  redeemCodeSchema,
  requestCodeSchema,
  signInSchema,
} from "@voltdocket/domain/accounts";
import { Problem } from "@voltdocket/domain/problem";
import { z } from "zod";
import { checkReachable, queueCode } from "../messages/sendCode.js";
import { countAttempt } from "./attempts.js";
import { changePassword, redeemCode, refreshSession, signIn } from "./sessions.js";
import { surrenderTokens } from "./tokens.js";

const tags = ["Sign-in"];
const BODY_LIMIT = 4096;
const refreshTokenSchema = z.object({ refreshToken: z.string().max(100) });

export async function routes(app) {
  const { db, senders, settings } = app;

  // Each account has its own limits. This one keeps a single caller from trying many accounts.
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () => new Problem("tooManyAttempts", { minutes: 1 }),
  });
  const limitedByCaller = {
    bodyLimit: BODY_LIMIT,
    config: { public: true, rateLimit: { max: settings.signInsPerMinute, timeWindow: "1 minute" } },
  };

  app.get(
    "/auth/options",
    { config: { public: true }, schema: { summary: "Names the service, and says whether it can send SMS", tags } },
    async () => ({ service: "voltdocket", mobileNumbers: Boolean(senders.sms) }),
  );

  app.post(
    "/auth/login",
    {
      ...limitedByCaller,
      schema: { summary: "Signs a device in", tags, body: signInSchema.extend(installationSchema.shape) },
    },
    ({ body }) => signIn(db, body),
  );

  app.post(
    "/auth/refresh",
    {
      bodyLimit: BODY_LIMIT,
      config: { public: true },
      schema: { summary: "Renews both tokens", tags, body: refreshTokenSchema },
    },
    ({ body }) => refreshSession(db, body.refreshToken),
  );

  app.post(
    "/auth/request-code",
    {
      ...limitedByCaller,
      schema: { summary: "Sends a code for a new password, if the login exists", tags, body: requestCodeSchema },
    },
    async ({ body }) => {
      checkReachable(senders, body.login);
      await countAttempt(db, "codeRequest", body.login);
      await queueCode(db, body);
      return {};
    },
  );

  app.post(
    "/auth/redeem-code",
    {
      ...limitedByCaller,
      schema: {
        summary: "Sets the password with a code, and signs the device in",
        tags,
        body: redeemCodeSchema.extend(installationSchema.shape),
      },
    },
    ({ body }) => redeemCode(db, body),
  );

  app.post(
    "/auth/password",
    {
      schema: {
        summary: "Changes the password, and signs the user's other devices out",
        tags,
        body: changePasswordSchema,
      },
    },
    async ({ account, body }) => {
      await changePassword(db, account, body);
      return {};
    },
  );

  app.post(
    "/auth/logout",
    {
      bodyLimit: BODY_LIMIT,
      config: { public: true },
      schema: { summary: "Signs out the device that holds this refresh token", tags, body: refreshTokenSchema },
    },
    async ({ body }) => {
      await db.transaction((tx) => surrenderTokens(tx, body.refreshToken));
      return {};
    },
  );
}
