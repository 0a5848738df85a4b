// Files as blobs in IndexedDB, under their URIs.
import { createStore, del, delMany, get, keys, setMany } from "idb-keyval";
import { controls } from "../controls";

const SCHEME = "standin:";
const disk = createStore("dev.files", "files");

export const isStandInUri = (uri) => Boolean(uri?.startsWith(SCHEME));

export async function readBlob(uri) {
  const blob = await get(uri, disk);
  if (!blob) throw new Error(`There is no file at ${uri}.`);
  return blob;
}

/** Takes `[uri, blob]` pairs. */
export async function writeBlobs(pairs) {
  if (controls.getState().disk === "full") throw new Error("The disk is full.");
  await setMany(pairs, disk);
}

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
const asFolder = (uri) => uri.replace(/\/?$/, "/");
const urisUnder = async (uri) => (await keys(disk)).filter((key) => key.startsWith(asFolder(uri)));
const isFile = async (uri) => (await get(uri, disk)) !== undefined;

export const files = {
  documentUri: (path) => `${SCHEME}/documents/${path}`,
  cacheUri: (path) => `${SCHEME}/cache/${path}`,
  exists: async (uri) => (await isFile(uri)) || (await urisUnder(uri)).length > 0,
  read: async (uri) => bytesOf(await readBlob(uri)),
  write: (uri, bytes) => writeBlobs([[uri, new Blob([bytes])]]),
  async openReader(uri) {
    const blob = await readBlob(uri);
    return {
      size: blob.size,
      read: (start, length) => bytesOf(blob.slice(start, start + length)),
      close: async () => {},
    };
  },
  async openWriter(uri) {
    const parts = [];
    return {
      write: async (bytes) => void parts.push(new Blob([bytes])),
      close: () => writeBlobs([[uri, new Blob(parts)]]),
    };
  },
  async move(fromUri, toUri) {
    await writeBlobs([[toUri, await readBlob(fromUri)]]);
    await del(fromUri, disk);
  },
  async list(uri) {
    const paths = (await urisUnder(uri)).map((key) => key.slice(asFolder(uri).length));
    return [...new Set(paths.map((path) => path.split("/")[0]))];
  },
  remove: async (uri) => delMany((await isFile(uri)) ? [uri] : await urisUnder(uri), disk),
};
