import { runner } from "node-pg-migrate";
import { join } from "node:path";
import { Pool } from "pg";
import { Refusal, loggable } from "./refusals.js";

const CONNECT_LIMIT = 5000;
const STATEMENT_LIMIT = 45_000;
const OWN_REFUSAL = /^DH(\d{3})$/;

/** Servers that start together take turns, and all but the first find nothing to do. */
export const migrate = ({ databaseUrl }) =>
  runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_LIMIT },
    dir: join(import.meta.dirname, "migrations"),
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    // It throws what it would have logged.
    logger: { info() {}, warn() {}, error() {} },
  });

/** Connections are made as needed, so a restart of the database fails only the calls it meets. */
export function openDatabase({ databaseUrl, databaseConnections }, log) {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: databaseConnections,
    connectionTimeoutMillis: CONNECT_LIMIT,
    statement_timeout: STATEMENT_LIMIT,
    query_timeout: STATEMENT_LIMIT + CONNECT_LIMIT,
    keepAlive: true,
  });
  pool.on("error", (error) => log.warn(loggable(error), "Lost an idle database connection"));

  return {
    /** Resolves to the rows, after the commit. Each connection plans a `name` only once. */
    async rows(name, text, values) {
      try {
        return (await pool.query({ name, text, values })).rows;
      } catch (cause) {
        const [, status] = OWN_REFUSAL.exec(cause.code) ?? [];
        throw status ? new Refusal(Number(status)) : new Refusal(503, { cause });
      }
    },
    close: () => pool.end(),
  };
}
