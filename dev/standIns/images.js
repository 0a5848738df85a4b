import { CACHE_FOLDERS } from "../../constants/cacheFolders";
import { files, readBlob, writeBlobs } from "./files";

/** Resolves to the URI of a new file in the cache. */
export async function cacheBlob(blob) {
  const uri = files.cacheUri(`${CACHE_FOLDERS.pickedPhotos}/${crypto.randomUUID()}`);
  await writeBlobs([[uri, blob]]);
  return uri;
}

/** The browser's own decoder turns an image upright, and its canvas writes no tags. */
export const images = {
  async open(uri) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    return {
      width: bitmap.width,
      height: bitmap.height,
      async saveAsJpeg({ width, height }, quality) {
        const canvas = new OffscreenCanvas(width, height);
        canvas.getContext("2d").drawImage(bitmap, 0, 0, width, height);
        return cacheBlob(await canvas.convertToBlob({ type: "image/jpeg", quality }));
      },
      release: () => bitmap.close(),
    };
  },
};
