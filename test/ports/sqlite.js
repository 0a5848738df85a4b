import { rm } from "node:fs/promises";
import { Database } from "node-sqlite3-wasm";

/** Real SQLite on a real file. `failOnce(pattern)` fails the next statement that matches. */
export function createSqlite(path) {
  let failing = null;

  function guard(sql) {
    if (!failing?.test(sql)) return;
    failing = null;
    throw new Error("database or disk is full");
  }

  return {
    path,
    failOnce: (pattern) => void (failing = pattern),
    remove: () => rm(path, { force: true }),
    async open() {
      const database = new Database(path);
      const guarded = (method) => async (sql, params) => {
        guard(sql);
        return database[method](sql, params);
      };
      return {
        exec: guarded("exec"),
        run: guarded("run"),
        all: guarded("all"),
        close: async () => database.close(),
      };
    },
  };
}
