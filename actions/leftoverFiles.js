import { CACHE_FOLDERS } from "../constants/cacheFolders";

/**
 * Clears the last run's exports and picked files. An export cannot go when its share sheet
 * closes: the app that took it may still be reading.
 */
export function clearLeftoverFiles({ ports: { files } }) {
  const folders = [CACHE_FOLDERS.exports, CACHE_FOLDERS.pickedFiles];
  const cleared = Promise.allSettled(folders.map((name) => files.remove(files.cacheUri(name))));
  return () => cleared;
}
