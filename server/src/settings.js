import { z } from "zod";

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

export const isLoopbackUrl = (url) => LOOPBACK_HOSTS.includes(new URL(url).hostname);

const wholeNumber = (minimum, maximum) => z.coerce.number().int().min(minimum).max(maximum);
const webAddress = z
  .url({ protocol: /^https?$/, abort: true, error: "It must be a whole address, such as https://example.com" })
  .refine((address) => !/\/\/[^/]*@/.test(address), "It must not hold a user name or password");

const serverSchema = z.object({
  DATABASE_URL: z
    .string("Set it to PostgreSQL's address, such as postgres://user:password@host:5432/voltdocket")
    .regex(/^postgres(ql)?:\/\//, "It must start with postgres://"),
  DATABASE_POOL_SIZE: wholeNumber(4, 200).default(10),
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65535).default(3000),
  PUBLIC_URL: webAddress.optional(),
  TRUSTED_PROXIES: z.string().default("loopback"),
  SIGN_INS_PER_MINUTE: wholeNumber(1, 1_000_000).default(300),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

const senderSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "Set it to the mail server's address, such as smtps://user:password@mail.example.com",
  }),
  MAIL_FROM: z.string("Set it to the sender of invitations, such as voltdocket@example.com").includes("@"),
  // Messages contain sign-in codes, which must not cross a network unencrypted.
  SMS_GATEWAY_URL: webAddress
    .refine((url) => new URL(url).protocol === "https:" || isLoopbackUrl(url), "It must use https, except on loopback")
    .optional(),
  SMS_AUTHORIZATION: z
    .string()
    .regex(/^[ -~]+$/, "It must be one line of plain characters")
    .optional(),
});

/** An empty variable counts as unset. The error names each faulty setting and never its value. */
function readEnvironment(schema, environment) {
  const filled = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = schema.safeParse(Object.fromEntries(filled));
  if (error) throw new Error(error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`).join("\n"));
  return data;
}

export function readSettings(environment) {
  const data = readEnvironment(serverSchema, environment);
  return {
    databaseUrl: data.DATABASE_URL,
    poolSize: data.DATABASE_POOL_SIZE,
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL,
    trustedProxies: data.TRUSTED_PROXIES,
    signInsPerMinute: data.SIGN_INS_PER_MINUTE,
    logLevel: data.LOG_LEVEL,
  };
}

export function readSenderSettings(environment) {
  const data = readEnvironment(senderSchema, environment);
  return {
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    smsGatewayUrl: data.SMS_GATEWAY_URL,
    smsAuthorization: data.SMS_AUTHORIZATION,
  };
}
