import pg from "pg";

/** A pool that replaces lost connections. Without its error listeners, a lost connection would end the process. */
export function createPool({ url, poolSize, log, types }) {
  const pool = new pg.Pool({ connectionString: url, max: poolSize, connectionTimeoutMillis: 10_000, types });
  const logLostConnection = (error) => log.warn({ reason: error.message }, "Lost a database connection");
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", logLostConnection));
  return pool;
}
