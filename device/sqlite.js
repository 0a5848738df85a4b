import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

const DATABASE_NAME = "dayhue.db";

export const sqlite = {
  async open() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
      exec: (sql) => database.execAsync(sql),
      /** Resolves to `{ changes }`. */
      run: (sql, params = []) => database.runAsync(sql, params),
      all: (sql, params = []) => database.getAllAsync(sql, params),
      close: () => database.closeAsync(),
    };
  },

  /** Deletes the closed database's file. */
  async remove() {
    // Deleting a file that is not there is an error, and opening makes one.
    await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
    await deleteDatabaseAsync(DATABASE_NAME);
  },
};
