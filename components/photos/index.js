export { CameraPage } from "./CameraPage";
export { DayPhotos } from "./DayPhotos";
export { EntryPhotos } from "./EntryPhotos";
export { PhotoPage } from "./PhotoPage";
export { PhotoRow } from "./PhotoRow";
export { PhotosPage } from "./PhotosPage";
export { PhotoThumbnail } from "./PhotoThumbnail";
