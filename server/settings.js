import { z } from "zod";

const MEGABYTE = 1024 * 1024;
const NO_DATABASE = "is not set. Give it PostgreSQL’s address, as in postgres://user@host/dayhue.";

const positive = (usual) => {
  const message = "must be a whole number above 0.";
  return z.coerce.number(message).int(message).positive(message).default(usual);
};

const environmentSchema = z.object({
  DATABASE_URL: z.string(NO_DATABASE),
  DATABASE_CONNECTIONS: positive(20),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a port number.").int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.string().optional(),
  RATE_LIMIT: positive(12_000),
  RATE_WINDOW_SECONDS: positive(600),
  INSTALL_QUOTA_MB: positive(20_000),
  SERVER_QUOTA_MB: positive(200_000),
  LOG_LEVEL: z.enum(["info", "warn", "error"], "must be info, warn or error.").default("info"),
});

/** Throws, in one line, if a variable is wrong. An empty one counts as not set. */
export function readSettings(environment) {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path} ${error.issues[0].message}`);
  return {
    databaseUrl: data.DATABASE_URL,
    databaseConnections: data.DATABASE_CONNECTIONS,
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY,
    rate: { limit: data.RATE_LIMIT, windowSeconds: data.RATE_WINDOW_SECONDS },
    quotas: { install: data.INSTALL_QUOTA_MB * MEGABYTE, server: data.SERVER_QUOTA_MB * MEGABYTE },
    logLevel: data.LOG_LEVEL,
  };
}
