import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** Bundled fonts for a web view, whose page is given no access to files. */
export const webFonts = {
  async urlOf(fontFile) {
    const { localUri } = await Asset.fromModule(fontFile).downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri).base64()}`;
  },
};
