import { createHash } from "node:crypto";
import { createHttpPhotoStore } from "../../server/httpPhotoStore";
import { aJpeg, anInstall, anUpload, eventually } from "../backup";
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

test("other bytes under the same id replace the photo, so what was acknowledged reads back", async () => {
  const call = aCall();
  const bytes = aJpeg(9000);
  await server.status("PUT", call);
  expect(await server.status("PUT", { ...call, bytes })).toBe(200);
  expect(Buffer.from(await (await server.call("GET", call)).arrayBuffer()).equals(bytes)).toBe(
    true,
  );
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
  const claimant = aCall({ installId: keyless.installId, photoId: keyless.photoId });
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
