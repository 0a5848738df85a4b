// Real servers, each a process of its own, on a throwaway database beside DATABASE_URL's.
import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { join } from "node:path";
import { Client } from "pg";

export const SERVER_ENTRY = join(__dirname, "../../server/index.js");

async function queryOnce(connectionString, sql, values) {
  const client = new Client({ connectionString });
  await client.connect();
  return client
    .query(sql, values)
    .then(({ rows }) => rows)
    .finally(() => client.end());
}

/** `drop` also ends the servers that were started on it. */
export async function createDatabase() {
  const name = `dayhue_test_${randomBytes(6).toString("hex")}`;
  await queryOnce(process.env.DATABASE_URL, `CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(process.env.DATABASE_URL), { pathname: name }).href;
  const processes = [];

  return {
    url,
    query: (sql, values) => queryOnce(url, sql, values),
    startServer(settings) {
      const env = { ...process.env, DATABASE_URL: url, HOST: "", PORT: "0", ...settings };
      processes.push(spawn(process.execPath, [SERVER_ENTRY], { env }));
      return whenListening(processes.at(-1));
    },
    async drop() {
      processes.forEach((child) => child.kill("SIGKILL"));
      await queryOnce(process.env.DATABASE_URL, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

async function whenListening(child) {
  let log = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (log += text));
  const closed = once(child, "close");
  await Promise.race([once(child.stdout, "data"), closed]);
  const [url] = log.match(/http:\/\/127\.0\.0\.1:\d+/) ?? [];
  if (!url) throw new Error(`The server did not start: ${log}`);

  /** A bare call on an install, or on one of its photos. */
  const call = (method, { installId, key, photoId, entryDate, bytes }, headers) =>
    fetch([url, "photos", installId, photoId].filter(Boolean).join("/"), {
      method,
      body: method === "PUT" ? bytes : undefined,
      duplex: "half",
      headers: {
        ...(key && { Authorization: `Bearer ${key}` }),
        ...(entryDate && { "Entry-Date": entryDate }),
        ...headers,
      },
    });

  return {
    url,
    pid: child.pid,
    log: () => log,
    call,
    async status(...request) {
      const response = await call(...request);
      await response.arrayBuffer();
      return response.status;
    },
    /** Whether the photo reads back byte for byte. */
    holds: async (photo) =>
      Buffer.from(await (await call("GET", photo)).arrayBuffer()).equals(photo.bytes),
    health: async () => (await fetch(`${url}/health`)).status,
    /** Resolves to the exit status. */
    async stop(signal) {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
