import { open } from "node:fs/promises";

/** The files port's `openReader`, in Node. */
export async function openReader(path) {
  const handle = await open(path);
  return {
    size: (await handle.stat()).size,
    async read(start, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, start);
      return buffer.subarray(0, bytesRead);
    },
    close: () => handle.close(),
  };
}
