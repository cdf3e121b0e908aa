import { z } from "zod";

const wholeNumber = (minimum, maximum) => z.coerce.number().int().min(minimum).max(maximum);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string("Set it to PostgreSQL's address, such as postgres://user:password@host:5432/voltdocket")
    .regex(/^postgres(ql)?:\/\//, "It must start with postgres://"),
  DATABASE_POOL_SIZE: wholeNumber(4, 200).default(10),
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65535).default(3000),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

/** Checks the environment. The error names each faulty setting and never its value. */
export function readSettings(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`).join("\n"));
  return {
    databaseUrl: data.DATABASE_URL,
    poolSize: data.DATABASE_POOL_SIZE,
    host: data.HOST,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
  };
}
