// Journals as files: making them, picking them, and reading what was exported.
import { randomUUID } from "node:crypto";
import { readFileSync, readdirSync, statSync } from "node:fs";
import { dirname, join } from "node:path";
import { writeExport } from "../actions/exports";
import { acceptOffer, examineFile } from "../actions/restore";

/** Bytes as they are, text as UTF-8, and anything else as JSON. */
export function bytesOf(content) {
  if (ArrayBuffer.isView(content)) return content;
  return new Uint8Array(
    Buffer.from(typeof content === "string" ? content : JSON.stringify(content)),
  );
}

export function aFile(content) {
  const bytes = bytesOf(content);
  return { size: bytes.length, read: async (start, length) => bytes.slice(start, start + length) };
}

/** It begins as a JPEG does, and holds the bytes that end a zip's member. */
export const aPicture = (words) =>
  new Uint8Array(Buffer.from(`\xff\xd8PK\x07\x08PK\x05\x06${words}`, "latin1"));

export async function givePictures({ ports: { files } }, photos) {
  for (const { id, localUri } of photos)
    await files.write(files.documentUri(localUri), aPicture(id));
}

export async function exported(journal, kind) {
  const { uri } = await writeExport(journal, kind);
  return readFileSync(uri);
}

export const exportedJson = async (journal) => JSON.parse(await exported(journal, "json"));

export async function pick(journal, content) {
  const uri = journal.ports.files.cacheUri(`DocumentPicker/${randomUUID()}`);
  await journal.ports.files.write(uri, bytesOf(content));
  return examineFile(journal, uri);
}

export async function restore(journal, content, report) {
  const offer = await pick(journal, content);
  return acceptOffer(journal, offer, report).finally(offer.discard);
}

/** The phone's files that hold these words anywhere in their bytes. */
export function filesHolding(phone, words) {
  const root = dirname(phone.sqlite.path);
  const holds = (path) => statSync(path).isFile() && readFileSync(path).includes(words);
  return readdirSync(root, { recursive: true }).filter((path) => holds(join(root, path)));
}
