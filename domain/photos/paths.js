// Paths are relative to the document folder, whose own path changes between iOS updates.
export const PHOTO_FOLDER = "photos";

export const photoPathOf = (photoId) => `${PHOTO_FOLDER}/${photoId}.jpg`;
