import pg from "pg";

const UNKNOWN_DATABASE = "3D000";

async function query(url, sql) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

export async function createDatabaseIfMissing(url) {
  try {
    await query(url, "SELECT 1");
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE) throw error;
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    const maintenanceUrl = Object.assign(new URL(url), { pathname: "postgres" }).href;
    await query(maintenanceUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}
