import { openDatabaseAsync } from "expo-sqlite";

export const openDatabase = (name) =>
  openDatabaseAsync(name, {
    // Left on, closing a database frees the statements of its full-text index twice, and the app crashes.
    finalizeUnusedStatementsBeforeClosing: false,
    // A cached connection could be one that a signed-out user's workspace is still using, or closing.
    useNewConnection: true,
  });
