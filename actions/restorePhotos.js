import { z } from "zod";
import { CACHE_FOLDERS } from "../constants/cacheFolders";
import { photoPathOf } from "../domain/photos/paths";
import { firstBackupState, isJpeg } from "../domain/photos/picture";
import { Refusal } from "../domain/refusal";
import { asUtf8 } from "../domain/text";
import { storePhotoFile } from "./photoFiles";

const damaged = ({ entryDate }) => ({
  what: `Photo of ${entryDate}`,
  why: "its picture is damaged.",
});

/**
 * Looks at each photo's picture in a file. Gives the `photos`, of which those with no sound picture
 * are `missing`, the `pictures` by photo id, and what is `leftOut`.
 */
export async function checkPhotos({ crypto }, { records, photoFileOf, imported }, report) {
  const found = { photos: [], pictures: new Map(), leftOut: [] };
  for (const photo of records.photos) {
    await report("Checking the photos", found.photos.length / records.photos.length);
    const id = await uuidFor(crypto, photo);
    const picture = photoFileOf(photo);
    const bytes = picture && (await soundBytesOf(picture, imported));

    if (bytes) found.pictures.set(id, picture);
    else if (picture) found.leftOut.push(damaged(photo));
    // No backup will ever bring the picture of another app's photo.
    if (imported && !bytes) continue;
    const contentHash = photo.contentHash ?? (bytes ? await crypto.sha256(bytes) : null);
    found.photos.push({ ...photo, id, localUri: photoPathOf(id), contentHash, missing: !bytes });
  }
  return found;
}

async function soundBytesOf(picture, isOfAnyType) {
  try {
    const bytes = await picture.bytes();
    return isOfAnyType || isJpeg(bytes) ? bytes : null;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

const uuidSchema = z.uuid();

/** A backup takes only UUIDs. Any other id gives the same one each time, so it is known again. */
async function uuidFor(crypto, { id, entryDate }) {
  if (uuidSchema.safeParse(id).success) return id;
  const hash = await crypto.sha256(asUtf8(`${entryDate} ${id}`));
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}

/** A merge's photos as this phone stores them. A copy in another phone's backup is none of its own. */
export const asOwnPhotos = (photos, settings) =>
  photos.map((photo) => ({
    ...photo,
    remoteKey: null,
    backupState: photo.missing ? "none" : firstBackupState(settings),
  }));

/** Puts the pictures that a merge needs into the photo folder, and can take them out again. */
export function createPictureCopier(journal, { pictures, imported }) {
  const { files } = journal.ports;
  const written = [];

  async function store(photo, bytes) {
    written.push(files.documentUri(photoPathOf(photo.id)));
    if (imported) return storeAnew(journal, photo, bytes);
    await files.write(written.at(-1), bytes);
    return photo;
  }

  return {
    /** Gives the `photos` to keep, and those `leftOut` for proving to be no image. */
    async copy({ changes, photoOrigins }, report) {
      const found = { photos: [], leftOut: [] };
      for (const [index, photo] of changes.photos.entries()) {
        await report("Copying the photos", index / changes.photos.length);
        const picture = pictures.get(photoOrigins.get(photo.id));
        const kept = photo.missing ? photo : await store(photo, await picture.bytes());
        if (kept) found.photos.push(kept);
        else found.leftOut.push(damaged(photo));
      }
      return found;
    },
    takeBack: () => Promise.allSettled(written.map((uri) => files.remove(uri))),
  };
}

/** Another app's picture may be of any type and size, and may say where it was taken. */
async function storeAnew(journal, photo, bytes) {
  const { files } = journal.ports;
  const uri = files.cacheUri(`${CACHE_FOLDERS.pickedFiles}/${photo.id}.jpg`);
  try {
    await files.write(uri, bytes);
    const file = await storePhotoFile(journal, uri, photo.id);
    return file && { ...photo, ...file };
  } finally {
    await files.remove(uri);
  }
}
