// The files of the photo folder, apart from the rows that name them.

import { PHOTO_FOLDER, photoPathOf } from "../domain/photos/paths";
import { JPEG_QUALITY, storedSizeOf } from "../domain/photos/picture";

/**
 * Makes a JPEG in the photo folder of any image file: upright, no larger than is kept, and with no
 * tags. Resolves to its `{ id, localUri, width, height }`, or to null if the file is no image.
 */
export async function storePhotoFile(
  { ports: { crypto, files, images } },
  uri,
  id = crypto.newId(),
) {
  const image = await images.open(uri).catch(() => null);
  if (image === null) return null;
  try {
    const localUri = photoPathOf(id);
    const size = storedSizeOf(image);
    await files.move(await image.saveAsJpeg(size, JPEG_QUALITY), files.documentUri(localUri));
    return { id, localUri, ...size };
  } finally {
    image.release();
  }
}

/** For after their rows are gone. It never fails: a file that stays is swept up later. */
export async function discardPhotoFiles({ ports: { files } }, photos) {
  await Promise.allSettled(
    photos.map(({ id }) => files.remove(files.documentUri(photoPathOf(id)))),
  );
}

/** Each as a photo's `localUri` would name it. */
export async function listPhotoFiles({ ports: { files } }) {
  const names = await files.list(files.documentUri(PHOTO_FOLDER));
  return names.map((name) => `${PHOTO_FOLDER}/${name}`);
}
