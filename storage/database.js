import { migrate } from "./migrations";
import { createQueue } from "./queue";

// With a rollback journal and secure_delete, a commit leaves no byte of a deleted row in any file.
// A write-ahead log would keep old pages until its next checkpoint. Large pages and a 16 MB cache
// let years of check-ins or notes be read in few trips to the disk.
const CONNECTION_SETTINGS = `
  PRAGMA page_size = 32768;
  PRAGMA cache_size = -16000;
  PRAGMA journal_mode = DELETE;
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
`;

/** Work that arrives after the journal was closed, such as an autosave during an erase. */
export class JournalClosed extends Error {
  name = "JournalClosed";
}

/**
 * One connection and one queue. Reads wait their turn too, so none sees half of a write.
 * Never call `read` or `write` from inside another: it would wait for itself.
 */
export async function openDatabase({ sqlite, clock, crypto }) {
  const connection = await sqlite.open();
  try {
    await connection.exec(CONNECTION_SETTINGS);
    await migrate(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueue = createQueue();
  const listeners = new Set();
  let isClosed = false;

  const whileOpen = (job) =>
    enqueue(() => (isClosed ? Promise.reject(new JournalClosed()) : job()));

  const reader = {
    all: connection.all,
    first: async (sql, params) => (await connection.all(sql, params))[0] ?? null,
    /** For a query that gives one JSON value: many rows cross to JavaScript faster that way. */
    json: async (sql, params) => JSON.parse(Object.values(await reader.first(sql, params))[0]),
  };

  async function transact(work) {
    const change = [];
    const transaction = {
      ...reader,
      run: connection.run,
      now: clock.now().toISOString(),
      newId: crypto.newId,
      /** Adds to the change event. With no date, any day of the table may have changed. */
      touch: (table, date = null) => void change.push({ table, date }),
    };
    let result;
    await connection.exec("BEGIN IMMEDIATE");
    try {
      result = await work(transaction);
      await connection.exec("COMMIT");
    } catch (error) {
      // On a full disk SQLite has rolled back already, and a second rollback fails.
      await connection.exec("ROLLBACK").catch(() => {});
      throw error;
    }
    if (change.length > 0) listeners.forEach((listener) => listener(change));
    return result;
  }

  return {
    read: (work) => whileOpen(() => work(reader)),
    /** Commits `work` as one transaction, then sends one change event: `[{ table, date }]`. */
    write: (work) => whileOpen(() => transact(work)),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Finishes the work already queued, and refuses any that comes later. */
    close: () =>
      enqueue(async () => {
        if (isClosed) return;
        isClosed = true;
        await connection.close();
      }),
  };
}
