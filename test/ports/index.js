import { createHash, randomBytes, randomUUID } from "node:crypto";
import { join } from "node:path";
import { createStore } from "zustand/vanilla";
import { createMemoryNotifier } from "../../dev/standIns/memoryNotifier";
import { wallClockAt } from "../../domain/zones";
import { createFiles } from "./files";
import { createImages } from "./images";
import { createSqlite } from "./sqlite";

/** One phone for a test: real SQLite, files and hashes in `folder`, and a clock that is set by hand. */
export function createTestPorts(folder, { now = "2025-03-07T12:00:00Z", timeZone = "UTC" } = {}) {
  const appState = createStore(() => "active");
  const isOnline = createStore(() => true);
  const values = createMemory();
  const files = createFiles(folder);

  return {
    clock: createClock(new Date(now), timeZone),
    crypto: {
      newId: () => randomUUID(),
      randomHex: (byteCount) => randomBytes(byteCount).toString("hex"),
      sha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
    },
    files,
    haptics: { tap() {} },
    imageCache: { clear: async () => {} },
    images: createImages(files),
    keyValue: {
      getItem: values.get,
      setItem: values.set,
      removeItem: values.remove,
      getAllKeys: values.names,
    },
    lifecycle: {
      current: appState.getState,
      subscribe: appState.subscribe,
      set: appState.setState,
    },
    locale: { read: () => ({ languageTag: "en-US", uses24HourClock: true, weekStart: 1 }) },
    network: {
      isOnline: async () => isOnline.getState(),
      subscribe: isOnline.subscribe,
      set: isOnline.setState,
    },
    notifier: createMemoryNotifier(),
    photoStore: null,
    secrets: createMemory(),
    sqlite: createSqlite(join(folder, "dayhue.db")),
    systemSettings: { open: async () => {} },
  };
}

function createClock(now, timeZone) {
  let elapsed = 0;
  return {
    now: () => now,
    timeZone: () => timeZone,
    today: () => wallClockAt(now, timeZone).date,
    elapsed: () => elapsed,
    /** Sets the wall clock, as a person can. No time passes. */
    set(instant, zone = timeZone) {
      now = new Date(instant);
      timeZone = zone;
    },
    advance(milliseconds) {
      now = new Date(now.getTime() + milliseconds);
      elapsed += milliseconds;
    },
  };
}

function createMemory() {
  const values = new Map();
  return {
    get: async (name) => values.get(name) ?? null,
    set: async (name, value) => void values.set(name, value),
    remove: async (name) => void values.delete(name),
    names: async () => [...values.keys()],
  };
}
