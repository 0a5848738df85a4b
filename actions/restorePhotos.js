import { z } from "zod";
import { photoPathOf } from "../domain/photos/paths";
import { Refusal } from "../domain/refusal";

const DAMAGED_PICTURE = "its picture is damaged.";

const isJpeg = (bytes) => bytes[0] === 0xff && bytes[1] === 0xd8;

/**
 * Looks at each photo's picture in a file. Gives the `photos`, of which those with no sound picture
 * are `missing`, the `pictures` by photo id, and what is `leftOut`.
 */
export async function checkPhotos({ crypto }, { records, photoFileOf }, report) {
  const found = { photos: [], pictures: new Map(), leftOut: [] };
  for (const photo of records.photos) {
    await report("Checking the photos", found.photos.length / records.photos.length);
    const id = await uuidFor(crypto, photo);
    const picture = photoFileOf(photo);
    const bytes = picture && (await soundBytesOf(picture));

    if (bytes) found.pictures.set(id, picture);
    else if (picture)
      found.leftOut.push({ what: `Photo of ${photo.entryDate}`, why: DAMAGED_PICTURE });
    const contentHash = photo.contentHash ?? (bytes ? await crypto.sha256(bytes) : null);
    found.photos.push({ ...photo, id, localUri: photoPathOf(id), contentHash, missing: !bytes });
  }
  return found;
}

async function soundBytesOf(picture) {
  try {
    const bytes = await picture.bytes();
    return isJpeg(bytes) ? bytes : null;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

const uuidSchema = z.uuid();

/** A backup takes only UUIDs. Any other id gives the same one each time, so it is known again. */
async function uuidFor(crypto, { id, entryDate }) {
  if (uuidSchema.safeParse(id).success) return id;
  const hash = await crypto.sha256(new TextEncoder().encode(`${entryDate} ${id}`));
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}

/** A merge's photos as this phone stores them. A copy in another phone's backup is none of its own. */
export const asOwnPhotos = (photos, { photoBackup }) =>
  photos.map((photo) => ({
    ...photo,
    remoteKey: null,
    backupState: photoBackup && !photo.missing ? "pending" : "none",
  }));

/** Copies the pictures that a merge needs into the photo folder, and can take them out again. */
export function createPictureCopier({ files }, pictures) {
  const written = [];
  return {
    async copy({ changes, photoOrigins }, report) {
      const photos = changes.photos.filter(({ missing }) => !missing);
      for (const { id } of photos) {
        await report("Copying the photos", written.length / photos.length);
        written.push(files.documentUri(photoPathOf(id)));
        await files.write(written.at(-1), await pictures.get(photoOrigins.get(id)).bytes());
      }
    },
    takeBack: () => Promise.allSettled(written.map((uri) => files.remove(uri))),
  };
}
