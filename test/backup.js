// What the tests of photo backup and the benchmark share.
import { randomBytes, randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";

// A JPEG's start, and a frame of 640 × 480.
const JPEG_HEAD = Buffer.from("ffd8ffc0000b0801e0028001011100", "hex");
const PATIENCE = { looks: 4000, pause: 10 };

/** Noise under a JPEG's head: no two are alike, and like a real photo it does not compress. */
export const aJpeg = (size = 200) =>
  new Uint8Array(Buffer.concat([JPEG_HEAD, randomBytes(size - JPEG_HEAD.length)]));

export const anInstall = () => ({ installId: randomUUID(), key: randomBytes(32).toString("hex") });

export const anUpload = (fields) => ({
  photoId: randomUUID(),
  entryDate: "2025-03-03",
  bytes: aJpeg(),
  ...fields,
});

/** Every `{ id, entryDate }` that a PhotoStore holds for the install, in order of id. */
export async function listAll(store, install, after) {
  const { photos, next } = await store.list({ ...install, after });
  return next ? [...photos, ...(await listAll(store, install, next))] : photos;
}

/** Runs `job(item, lane)` on each item, so many at a time. */
export async function inLanes(lanes, items, job) {
  const waiting = items.values();
  await Promise.all(
    Array.from({ length: lanes }, async (_, lane) => {
      for (const item of waiting) await job(item, lane);
    }),
  );
}

/** Waits, in real time, until `check` no longer throws. */
export async function eventually(check) {
  for (let look = 1; ; look++) {
    try {
      return await check();
    } catch (error) {
      if (look === PATIENCE.looks) throw error;
      await pause(PATIENCE.pause);
    }
  }
}
