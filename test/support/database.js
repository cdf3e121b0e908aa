import { randomBytes } from "node:crypto";
import pg from "pg";

/** Only its host and credentials are used: each test makes a database of its own beside the one it names. */
const POSTGRES_URL = process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/postgres";

const addressOf = (name) => Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;

async function administer(sql) {
  const client = new pg.Client(addressOf("postgres"));
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

const OBJECT_IN_USE = "55006";

/**
 * A stopped server's connections can still be closing, and terminating one throws in the running test.
 * A plain DROP waits up to 5 s for them. FORCE is only for connections that remain after that.
 */
async function dropDatabase(name) {
  try {
    await administer(`DROP DATABASE ${name}`);
  } catch (error) {
    if (error.code !== OBJECT_IN_USE) throw error;
    await administer(`DROP DATABASE ${name} WITH (FORCE)`);
  }
}

/** An empty database, not yet migrated. */
export async function createTestDatabase() {
  const name = `voltdocket_test_${randomBytes(6).toString("hex")}`;
  await administer(`CREATE DATABASE ${name}`);
  return {
    url: addressOf(name),
    drop: () => dropDatabase(name),
  };
}
