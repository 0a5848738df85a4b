import { definePhotoStore } from "../../backup/photoStore";

export function createMemoryPhotoStore() {
  const copies = new Map();
  return definePhotoStore({
    async upload({ installId, photoId, bytes }) {
      const remoteKey = `${installId}/${photoId}`;
      copies.set(remoteKey, bytes);
      return { remoteKey };
    },
    async deleteByPrefix({ installId }) {
      for (const remoteKey of copies.keys()) {
        if (remoteKey.startsWith(`${installId}/`)) copies.delete(remoteKey);
      }
    },
  });
}
