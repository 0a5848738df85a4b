import { createHttpPhotoStore } from "../server/httpPhotoStore";
import { createMemoryPhotoStore } from "./standIns/memoryPhotoStore";

/** The real server if there is an address, which may be plain http here. Otherwise the stand-in. */
export function createDevPhotoStore(modeNow) {
  const address = process.env.EXPO_PUBLIC_BACKUP_URL;
  return address ? createHttpPhotoStore(address) : createMemoryPhotoStore(modeNow);
}
