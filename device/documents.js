import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";

export const documentPicker = {
  /** Resolves to `{ uri, name }` of a copy in the cache, or to null if nothing is chosen. */
  async pick() {
    // Any type: a file is known by its content, and cloud drives often misreport the type.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    return assets && { uri: assets[0].uri, name: assets[0].name };
  },
};

export const shareSheet = {
  /** Resolves when the sheet closes, whether or not the file was taken. */
  offer: (uri, { mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti }),
};
