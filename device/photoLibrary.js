import {
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  getPendingResultAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { takenAtOf } from "../domain/photos/picture";

const picturesOf = (result) =>
  (result?.assets ?? []).map(({ uri, fileName, exif }, index) => ({
    uri,
    name: fileName ?? `photo ${index + 1}`,
    takenAt: takenAtOf(exif),
  }));

/** Its pictures are copies in the cache, which the app may remove. */
export const photoLibrary = {
  /** The system's picker hands over only what is chosen, and so needs no permission. */
  requestAccess: async () => true,

  pick: async (most) =>
    picturesOf(
      await launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: most,
        exif: true,
        // These two have the files copied as they are: one that cannot be decoded would fail all.
        quality: 1,
        preferredAssetRepresentationMode: Representation.Current,
      }),
    ),

  /** What was picked while Android had closed the app behind the picker. */
  recover: async () => picturesOf(await getPendingResultAsync()),
};
