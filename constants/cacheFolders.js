/** Folders of the cache that can hold a copy of something private. Expo names all but the first. */
export const CACHE_FOLDERS = {
  exports: "exports",
  pickedFiles: "DocumentPicker",
  pickedPhotos: "ImagePicker",
  resizedPhotos: "ImageManipulator",
  shots: "Camera",
};
