import { Problem } from "@voltdocket/domain/problem";

const isDiskFull = (error) => /database or disk is full/i.test(error?.message);

function statementsOn(connection) {
  return {
    all: (sql, params = []) => connection.getAllAsync(sql, params),
    get: async (sql, params = []) => (await connection.getAllAsync(sql, params))[0] ?? null,
    run: (sql, params = []) => connection.runAsync(sql, params),
    exec: (sql) => connection.execAsync(sql),
  };
}

async function inTransaction(statements, work) {
  await statements.exec("BEGIN IMMEDIATE");
  try {
    const result = await work(statements);
    await statements.exec("COMMIT");
    return result;
  } catch (error) {
    // After some faults, such as a full disk, SQLite has already rolled back.
    await statements.exec("ROLLBACK").catch(() => {});
    throw error;
  }
}

async function migrate(database, migrations) {
  const { user_version: applied } = await database.get("PRAGMA user_version");
  if (applied > migrations.length) throw new Problem("appTooOld");
  for (let version = applied + 1; version <= migrations.length; version += 1) {
    await database.transaction((tx) => tx.exec(`${migrations[version - 1]}; PRAGMA user_version = ${version}`));
  }
}

/**
 * Opens a database and applies the SQL `migrations` it lacks.
 *
 * All callers share one connection and wait their turn: expo-sqlite's own transactions either take in other
 * callers' statements or run with foreign keys off. Inside `transaction`, use only the `tx` it hands over.
 */
export async function openDatabase(device, name, migrations) {
  const connection = await device.openDatabase(name);
  const statements = statementsOn(connection);
  let lastTurn = Promise.resolve();

  const queued =
    (work) =>
    (...args) => {
      const turn = lastTurn.then(() => work(...args));
      lastTurn = turn.catch(() => {});
      return turn.catch((error) => {
        throw isDiskFull(error) ? new Problem("diskFull") : error;
      });
    };

  const database = {
    all: queued(statements.all),
    get: queued(statements.get),
    run: queued(statements.run),
    exec: queued(statements.exec),
    transaction: queued((work) => inTransaction(statements, work)),
    close: queued(() => connection.closeAsync()),
  };

  try {
    await database.exec("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");
    await migrate(database, migrations);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
