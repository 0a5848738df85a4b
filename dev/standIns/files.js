// Files as blobs or bytes in IndexedDB, under their URIs.
import { createStore, del, delMany, get, keys, setMany } from "idb-keyval";
import { controls } from "../controls";

const SCHEME = "standin:";
// Making or reading a blob is a trip to another process, however few its bytes, so bytes are
// stored as they come, and open files are buffered.
const BUFFER_BYTES = 2_000_000;
const disk = createStore("dev.files", "files");

export const isStandInUri = (uri) => Boolean(uri?.startsWith(SCHEME));

async function contentAt(uri) {
  const content = await get(uri, disk);
  if (!content) throw new Error(`There is no file at ${uri}.`);
  return content;
}

export async function readBlob(uri) {
  const content = await contentAt(uri);
  return content instanceof Blob ? content : new Blob([content]);
}

/** Takes `[uri, blob]` or `[uri, bytes]` pairs. */
export async function writeBlobs(pairs) {
  if (controls.getState().disk === "full") throw new Error("The disk is full.");
  await setMany(pairs, disk);
}

const bytesOf = async (content) =>
  content instanceof Blob ? new Uint8Array(await content.arrayBuffer()) : content;
const asFolder = (uri) => uri.replace(/\/?$/, "/");
const urisUnder = async (uri) => (await keys(disk)).filter((key) => key.startsWith(asFolder(uri)));
const isFile = async (uri) => (await get(uri, disk)) !== undefined;

async function openReader(uri) {
  const blob = await readBlob(uri);
  let buffer = { from: 0, to: 0, bytes: new Uint8Array(0) };
  return {
    size: blob.size,
    async read(start, length) {
      if (start < buffer.from || start + length > buffer.to) {
        const to = start + Math.max(length, BUFFER_BYTES);
        buffer = { from: start, to, bytes: await bytesOf(blob.slice(start, to)) };
      }
      return buffer.bytes.slice(start - buffer.from, start - buffer.from + length);
    },
    close: async () => {},
  };
}

async function openWriter(uri) {
  const [blobs, buffer] = [[], []];
  let buffered = 0;
  return {
    async write(bytes) {
      buffer.push(bytes.slice());
      buffered += bytes.length;
      if (buffered < BUFFER_BYTES) return;
      blobs.push(new Blob(buffer.splice(0)));
      buffered = 0;
    },
    close: () => writeBlobs([[uri, new Blob([...blobs, ...buffer])]]),
  };
}

export const files = {
  documentUri: (path) => `${SCHEME}/documents/${path}`,
  cacheUri: (path) => `${SCHEME}/cache/${path}`,
  exists: async (uri) => (await isFile(uri)) || (await urisUnder(uri)).length > 0,
  read: async (uri) => bytesOf(await contentAt(uri)),
  write: (uri, bytes) => writeBlobs([[uri, bytes]]),
  openReader,
  openWriter,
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
