/**
 * The interface through which photos reach a backup. An entry hands in the one that works, or
 * null where there is no backup.
 *
 * - `upload({ installId, photoId, bytes })` resolves to `{ remoteKey }` once the copy is safe.
 * - `deleteByPrefix({ installId })` removes every copy of that install.
 */
export function definePhotoStore({ upload, deleteByPrefix }) {
  return { upload, deleteByPrefix };
}
