import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import { dirname, join } from "node:path";
import { openReader } from "../../dev/openReader";

async function withFolder(path) {
  await fs.mkdir(dirname(path), { recursive: true });
  return path;
}

/** The files port on a real folder. Its URIs are paths. */
export const createFiles = (root) => ({
  documentUri: (path) => join(root, "documents", path),
  cacheUri: (path) => join(root, "cache", path),
  exists: async (path) => existsSync(path),
  read: async (path) => new Uint8Array(await fs.readFile(path)),
  write: async (path, bytes) => fs.writeFile(await withFolder(path), bytes),
  openReader,
  async openWriter(path) {
    const handle = await fs.open(await withFolder(path), "w");
    return { write: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
  },
  move: async (from, to) => fs.rename(from, await withFolder(to)),
  list: async (path) => (existsSync(path) ? fs.readdir(path) : []),
  remove: (path) => fs.rm(path, { recursive: true, force: true }),
});
