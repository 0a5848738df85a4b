import { CACHE_FOLDERS } from "../../constants/cacheFolders";
import { chooseFiles } from "./fileChooser";
import { files, readBlob, writeBlobs } from "./files";

const DOWNLOAD_MS = 60_000;

/** The browser's own file chooser. */
export const documentPicker = {
  async pick() {
    const [file] = await chooseFiles();
    if (!file) return null;
    const uri = files.cacheUri(`${CACHE_FOLDERS.pickedFiles}/${crypto.randomUUID()}`);
    await writeBlobs([[uri, file]]);
    return { uri, name: file.name };
  },
};

/** A download. */
export const shareSheet = {
  async offer(uri, { mimeType }) {
    const href = URL.createObjectURL(new Blob([await readBlob(uri)], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: uri.split("/").at(-1) }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  },
};
