import { PhotoStoreError, definePhotoStore } from "../../backup/photoStore";
import { isJpeg } from "../../domain/photos/picture";

const PAGE_SIZE = 500;
const SLOW_CALL = 3000;

/** `modeNow()` gives "ok", "slow", "offline", or "refuse", which turns every upload away. */
export function createMemoryPhotoStore(modeNow = () => "ok") {
  const installs = new Map();

  async function reach({ installId, key }) {
    if (modeNow() === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_CALL));
    if (modeNow() === "offline") throw new PhotoStoreError("unreachable");
    const install = installs.get(installId) ?? { key, copies: new Map() };
    if (install.key !== key) throw new PhotoStoreError("denied");
    return install;
  }

  return definePhotoStore({
    async upload(request) {
      const { installId, photoId, entryDate = null, bytes } = request;
      const install = await reach(request);
      if (modeNow() === "refuse" || !isJpeg(bytes)) throw new PhotoStoreError("refused");
      installs.set(installId, install);
      install.copies.set(photoId, { entryDate, bytes });
      return { remoteKey: `${installId}/${photoId}` };
    },
    async list(request) {
      const { copies } = await reach(request);
      const ids = [...copies.keys()].filter((id) => id > (request.after ?? "")).sort();
      return {
        photos: ids.slice(0, PAGE_SIZE).map((id) => ({ id, entryDate: copies.get(id).entryDate })),
        next: ids.length > PAGE_SIZE ? ids[PAGE_SIZE - 1] : null,
      };
    },
    async download(request) {
      const copy = (await reach(request)).copies.get(request.photoId);
      if (!copy) throw new PhotoStoreError("absent");
      return copy.bytes;
    },
    deletePhoto: async (request) => void (await reach(request)).copies.delete(request.photoId),
    deleteByPrefix: async (request) => (await reach(request)).copies.clear(),
  });
}
