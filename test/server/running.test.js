import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { PassThrough, pipeline } from "node:stream";
import { aJpeg, anInstall, anUpload, eventually, inLanes } from "../backup";
import { SERVER_ENTRY, createDatabase } from "./harness";

let database;
beforeEach(async () => {
  database = await createDatabase();
});
afterEach(() => database.drop());

/** A way to the database that can be cut, as a restart cuts every connection. */
async function openRelay(url) {
  const { hostname, port } = new URL(url);
  const sockets = [];
  let isCut = false;
  const relay = createServer((socket) => {
    if (isCut) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect(port || 5432, hostname), socket, () => {});
  });
  await once(relay.listen(0, "127.0.0.1").unref(), "listening");
  return {
    url: Object.assign(new URL(url), { host: `127.0.0.1:${relay.address().port}` }).href,
    cut() {
      isCut = true;
      sockets.splice(0).forEach((socket) => socket.destroy());
    },
    mend: () => (isCut = false),
  };
}

test.each([
  [{ DATABASE_URL: "" }, "DATABASE_URL is not set."],
  [{ RATE_LIMIT: "lots" }, "RATE_LIMIT must be a whole number above 0."],
])("with %j it says so in one line", (settings, message) => {
  const env = { ...process.env, ...settings };
  const { status, stdout, stderr } = spawnSync(process.execPath, [SERVER_ENTRY], { env });
  expect(status).toBe(1);
  expect(`${stdout}${stderr}`.trim().split("\n")).toEqual([expect.stringContaining(message)]);
});

test("four servers can start together on an empty database", async () => {
  const servers = await Promise.all([1, 2, 3, 4].map(() => database.startServer()));
  for (const server of servers) expect(await server.health()).toBe(200);
});

test("with one of two servers killed during uploads, every acknowledged photo reads back", async () => {
  const [doomed, survivor] = await Promise.all([1, 2].map(() => database.startServer()));
  const installs = [anInstall(), anInstall(), anInstall()];
  const calls = Array.from({ length: 120 }, (_, index) => ({
    ...installs[index % 3],
    ...anUpload({ bytes: aJpeg(300_000) }),
  }));
  let takenByDoomed = 0;
  let cutOff = 0;

  await inLanes(10, calls, async (call, lane) => {
    const status = lane < 8 && (await doomed.status("PUT", call).catch(() => void cutOff++));
    if (status !== 200) expect(await survivor.status("PUT", call)).toBe(200);
    else if (++takenByDoomed === 20) doomed.stop("SIGKILL");
  });

  expect(takenByDoomed).toBeGreaterThanOrEqual(20);
  expect(cutOff).toBeGreaterThan(0);
  for (const call of calls) expect(await survivor.holds(call)).toBe(true);
  expect(await database.query("SELECT sum(bytes) FROM totals")).toEqual([{ sum: "36000000" }]);
});

test("told to stop, it finishes the upload that is under way and exits cleanly", async () => {
  const server = await database.startServer();
  const body = new PassThrough();
  body.write(aJpeg());
  const status = server.status("PUT", { ...anInstall(), ...anUpload({ bytes: body }) });
  await eventually(async () => expect(await database.query("SELECT FROM callers")).toHaveLength(1));

  const exit = server.stop("SIGTERM");
  await eventually(() => expect(server.health()).rejects.toThrow());
  body.end(aJpeg());
  expect(await status).toBe(200);
  expect(await exit).toBe(0);
  expect(await database.query("SELECT length(jpeg) FROM photos")).toEqual([{ length: 400 }]);
});

test("it answers 503 while the database is away, and goes on when it is back", async () => {
  const relay = await openRelay(database.url);
  const server = await database.startServer({ DATABASE_URL: relay.url });
  const call = { ...anInstall(), ...anUpload() };
  expect(await server.health()).toBe(200);

  relay.cut();
  expect(await server.health()).toBe(503);
  expect(await server.status("PUT", call)).toBe(503);

  relay.mend();
  expect(await server.health()).toBe(200);
  expect(await server.status("PUT", call)).toBe(200);
  expect(server.log()).not.toContain(call.key);
});
