import { createHash } from "node:crypto";
import { request } from "node:http";
import { Readable } from "node:stream";
import { createHttpPhotoStore } from "../../server/httpPhotoStore";
import { aJpeg, anInstall, anUpload, eventually, inLanes } from "../backup";
import { testPhotoStore } from "../photoStoreSuite";
import { createDatabase } from "./harness";

const TEN_MB = 10 * 1024 * 1024;

let database, server;
beforeAll(async () => {
  database = await createDatabase();
  server = await database.startServer();
});
afterAll(() => database.drop());

const aCall = (fields) => ({ ...anInstall(), ...anUpload(), ...fields });
const whole = (call) => ({ ...call, photoId: null });

describe("the HTTP PhotoStore", () => testPhotoStore(() => createHttpPhotoStore(server.url)));

test.each([
  [400, "an install id that is no UUID", { installId: "1' OR '1'='1" }],
  [400, "a photo id that is no UUID", { photoId: "..%2F..%2Fhealth" }],
  [400, "a very long id", { photoId: "a".repeat(500) }],
  [400, "a day that does not exist", { entryDate: "2025-02-29" }],
  [400, "the year 0", { entryDate: "0000-01-01" }],
  [401, "a key that is too short", { key: "abc" }],
  [413, "a byte over 10 MB", { bytes: aJpeg(TEN_MB + 1) }],
  [413, "11 MB with no length given", { bytes: Readable.from([aJpeg(1.1 * TEN_MB)]) }],
  [415, "a PNG", { bytes: Buffer.from("89504e470d0a1a0a", "hex") }],
  [415, "no body", { bytes: undefined }],
])("%d for %s, and nothing is stored", async (status, _, fields) => {
  const call = aCall(fields);
  expect(await server.status("PUT", call)).toBe(status);
  expect(
    await database.query("SELECT FROM installs WHERE id::text = $1", [call.installId]),
  ).toEqual([]);
});

test("a photo of exactly 10 MB is taken, and needs no day", async () => {
  const call = aCall({ bytes: aJpeg(TEN_MB), entryDate: null });
  expect(await server.status("PUT", call)).toBe(200);

  const response = await server.call("GET", call);
  expect(response.headers.get("Content-Type")).toBe("image/jpeg");
  expect(response.headers.get("Cache-Control")).toBe("no-store");
  expect(Buffer.from(await response.arrayBuffer()).equals(call.bytes)).toBe(true);
  expect(await (await server.call("GET", whole(call))).json()).toEqual({
    photos: [{ id: call.photoId, entryDate: null }],
    next: null,
  });
});

test("a second upload under one id changes nothing, and other bytes are not acknowledged", async () => {
  const call = aCall();
  await server.status("PUT", call);
  expect(await server.status("PUT", { ...call, entryDate: "2026-01-01" })).toBe(200);
  expect(await server.status("PUT", { ...call, bytes: aJpeg() })).toBe(409);

  expect(await server.holds(call)).toBe(true);
  expect((await (await server.call("GET", whole(call))).json()).photos).toEqual([
    { id: call.photoId, entryDate: "2025-03-03" },
  ]);
});

test("photos of many sizes, sent at once, take no byte from one another", async () => {
  const sizes = Array.from({ length: 60 }, (_, index) => 100 + ((index * 7) % 12) * 60_000);
  const calls = sizes.map((size) => aCall({ bytes: aJpeg(size) }));
  await inLanes(10, calls, (call) => server.status("PUT", call));
  for (const call of calls) expect(await server.holds(call)).toBe(true);
});

test("an upload that is cut off stores nothing", async () => {
  const { installId, photoId, bytes } = aCall();
  await database.query("DELETE FROM callers");
  const sent = request(`${server.url}/photos/${installId}/${photoId}`, { method: "PUT" });
  sent.on("error", () => {}).write(bytes);
  await eventually(async () => expect(await database.query("SELECT FROM callers")).toHaveLength(1));
  sent.destroy();

  // Had the part been stored, the id would now be taken.
  expect(await server.status("PUT", aCall({ installId, photoId }))).toBe(200);
  expect(server.log()).not.toContain("aborted");
});

test("once an install has a key, every call needs it, even after its photos are deleted", async () => {
  const call = aCall();
  await server.status("PUT", call);
  expect(await server.status("DELETE", whole(call))).toBe(204);

  const keyless = { ...call, key: null };
  for (const method of ["PUT", "GET", "DELETE"])
    expect(await server.status(method, keyless)).toBe(401);
  for (const method of ["GET", "DELETE"])
    expect(await server.status(method, whole(keyless))).toBe(401);
});

test("an install that began with no key can upload and delete all, and never be read", async () => {
  const keyless = aCall({ key: null });
  const claimant = { ...keyless, key: anInstall().key };
  for (const call of [keyless, claimant]) {
    expect(await server.status("PUT", call)).toBe(200);
    expect(await server.status("GET", call)).toBe(401);
    expect(await server.status("GET", whole(call))).toBe(401);
    expect(await server.status("DELETE", call)).toBe(401);
  }
  expect(await server.status("DELETE", whole(keyless))).toBe(204);
  expect(await database.query("SELECT FROM photos WHERE id = $1", [keyless.photoId])).toEqual([]);
});

test("of ten keys that make an install's first upload at once, one wins", async () => {
  const { installId } = anInstall();
  const calls = Array.from({ length: 10 }, () => aCall({ installId }));
  const statuses = await Promise.all(calls.map((call) => server.status("PUT", call)));
  expect(statuses.sort()).toEqual([200, ...Array(9).fill(401)]);
});

test("a page on another origin may call, and may read Retry-After", async () => {
  const { headers } = await server.call("OPTIONS", aCall({ key: null }), {
    Origin: "http://localhost:8081",
    "Access-Control-Request-Method": "PUT",
    "Access-Control-Request-Headers": "authorization,entry-date",
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-allow-methods": "GET, PUT, DELETE",
    "access-control-allow-headers": "authorization,entry-date",
    "access-control-expose-headers": "Retry-After",
  });
});

test("only a key's hash is stored, and the log holds neither keys nor photos", async () => {
  const call = aCall({ bytes: Buffer.concat([aJpeg(), Buffer.from("a private sight")]) });
  await server.status("PUT", { ...call, photoId: call.key });
  await fetch(`${server.url}/nowhere?key=${call.key}`);
  await server.status("PUT", call);

  await eventually(() => expect(server.log()).toContain(call.installId));
  expect(server.log()).not.toMatch(new RegExp(`${call.key}|a private sight|ffd8ffc0000b`));
  expect(
    await database.query("SELECT encode(key_hash, 'hex') AS hash FROM installs WHERE id = $1", [
      call.installId,
    ]),
  ).toEqual([{ hash: createHash("sha256").update(call.key).digest("hex") }]);
});
