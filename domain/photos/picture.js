// A picture is an image on its way in: `{ uri, name, takenAt }`. Once stored, it is a photo.
import { isDate } from "../days";
import { wallClockAt } from "../zones";

const LONG_EDGE = 2048;
export const JPEG_QUALITY = 0.8;
export const MOST_PHOTOS_A_DAY = 50;
export const LARGEST_PICTURE_MB = 100;

/** The size that an upright image is stored at: 3024 × 4032 becomes 1536 × 2048. None grows. */
export function storedSizeOf({ width, height }) {
  const scale = Math.min(1, LONG_EDGE / Math.max(width, height));
  const scaled = (edge) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const isJpeg = (bytes) => bytes[0] === 0xff && bytes[1] === 0xd8;

/** The backup state that a picture starts its life as a photo in. */
export const firstBackupState = ({ photoBackup }) => (photoBackup ? "pending" : "none");

const EXIF_TIME = /^(\d{4}:\d\d:\d\d) ((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d)/;

/** "2025:03:03 14:05:00" is what the camera's clock showed, so the result names no time zone. */
export function takenAtOf(exif) {
  const [, day, time] = EXIF_TIME.exec(exif?.DateTimeOriginal) ?? [];
  const date = day?.replaceAll(":", "-");
  return isDate(date) ? `${date}T${time}` : null;
}

/** When a photo was taken, as `{ date, time }`. Only a time in UTC is moved into `timeZone`. */
export const momentOf = (takenAt, timeZone) =>
  takenAt.endsWith("Z")
    ? wallClockAt(new Date(takenAt), timeZone)
    : { date: takenAt.slice(0, 10), time: takenAt.slice(11, 16) };
