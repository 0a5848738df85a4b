import { aJpeg, anInstall, anUpload, inLanes } from "../backup";
import { createDatabase } from "./harness";

let database;
beforeEach(async () => {
  database = await createDatabase();
});
afterEach(() => database.drop());

/** Three of these fit in a megabyte. */
const thirds = (install, count) =>
  Array.from({ length: count }, () => ({ ...install, ...anUpload({ bytes: aJpeg(340_000) }) }));

const putAll = (server, calls) => Promise.all(calls.map((call) => server.status("PUT", call)));

test("the usual limits let a first backup of 5,000 photos through, and it can be deleted", async () => {
  const server = await database.startServer();
  const install = anInstall();
  const statuses = new Set();
  await inLanes(8, Array(5000), async () => {
    statuses.add(await server.status("PUT", { ...install, ...anUpload() }));
  });
  expect([...statuses]).toEqual([200]);

  expect(await server.status("DELETE", install)).toBe(204);
  expect(
    await database.query("SELECT (SELECT count(*) FROM photos) AS photos, sum(bytes) FROM totals"),
  ).toEqual([{ photos: "0", sum: "0" }]);
}, 180_000);

test("two servers share one rate limit, which a forged address does not escape", async () => {
  const settings = { RATE_LIMIT: "2", RATE_WINDOW_SECONDS: "300" };
  const [one, two] = await Promise.all([1, 2].map(() => database.startServer(settings)));
  expect(await one.status("GET", anInstall())).toBe(200);
  expect(await two.status("GET", anInstall())).toBe(200);

  const refused = await one.call("GET", anInstall(), { "X-Forwarded-For": "203.0.113.9" });
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get("Retry-After"))).toBeGreaterThan(240);
  expect(await one.health()).toBe(200);

  await database.query("UPDATE callers SET resets_at = now()");
  expect(await two.status("GET", anInstall())).toBe(200);
});

test("behind a trusted proxy each caller has a limit, and an IPv6 network is one caller", async () => {
  const server = await database.startServer({ RATE_LIMIT: "1", TRUST_PROXY: "127.0.0.1" });
  const from = (address) => server.status("GET", anInstall(), { "X-Forwarded-For": address });
  expect(await from("203.0.113.1")).toBe(200);
  expect(await from("203.0.113.2")).toBe(200);
  expect(await from("2001:db8::1")).toBe(200);
  expect(await from("2001:db8::2")).toBe(429);
});

test("an install's quota holds under uploads at once, and deleting makes room", async () => {
  const server = await database.startServer({ INSTALL_QUOTA_MB: "1" });
  const calls = thirds(anInstall(), 8);
  const statuses = await putAll(server, calls);
  expect([...statuses].sort()).toEqual([200, 200, 200, 507, 507, 507, 507, 507]);
  expect(await putAll(server, thirds(anInstall(), 1))).toEqual([200]);

  const [taken, refused] = [200, 507].map((status) => calls[statuses.indexOf(status)]);
  expect(await server.status("PUT", taken)).toBe(200);
  expect(await server.status("GET", refused)).toBe(404);
  await server.status("DELETE", taken);
  expect(await server.status("PUT", refused)).toBe(200);
});

test("the server's quota counts all installs, and what it refuses never reaches the disk", async () => {
  const server = await database.startServer({ SERVER_QUOTA_MB: "1" });
  const [first, second] = [anInstall(), anInstall()];
  expect(await putAll(server, thirds(first, 3))).toEqual([200, 200, 200]);
  const sizeOnDisk = () => database.query("SELECT pg_total_relation_size('photos')");
  const before = await sizeOnDisk();
  expect(await putAll(server, thirds(second, 1))).toEqual([507]);
  expect(await sizeOnDisk()).toEqual(before);
  await server.status("DELETE", first);
  expect(await putAll(server, thirds(second, 3))).toEqual([200, 200, 200]);
});
