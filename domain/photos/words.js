import { firstFew } from "../text";
import { LARGEST_PICTURE_MB, MOST_PHOTOS_A_DAY, momentOf } from "./picture";

const MOST_NAMED = 5;

const REASONS = {
  unreadable: (names) => `Dayhue could not read ${names}.`,
  tooLarge: (names) => `Too large, at over ${LARGEST_PICTURE_MB} MB: ${names}.`,
  repeated: (names) => `This day already has ${names}.`,
  noRoom: (names) => `A day holds ${MOST_PHOTOS_A_DAY} photos, so there is no room for ${names}.`,
};

/** Says which pictures were not added and why, from their `{ name, reason }`. */
export const leftOutText = (leftOut) =>
  Object.entries(REASONS)
    .flatMap(([reason, say]) => {
      const names = leftOut.filter((one) => one.reason === reason).map(({ name }) => name);
      return names.length > 0 ? say(firstFew(names, MOST_NAMED)) : [];
    })
    .join(" ");

export const BACKUP_WORDS = {
  pending: "Backup pending",
  uploaded: "Backed up",
  failed: "Backup failed, retrying",
};

export const spokenPhoto = ({ entryDate, missing, backupState }, formats) =>
  [
    `Photo from ${formats.full(entryDate)}`,
    missing && "Not on this phone",
    BACKUP_WORDS[backupState],
  ]
    .filter(Boolean)
    .join(". ");

/** The time, if the photo was taken on its own day, and otherwise "Taken Mar 3". */
export function takenText({ takenAt, entryDate }, timeZone, formats) {
  const { date, time } = momentOf(takenAt, timeZone);
  return date === entryDate
    ? formats.time(time)
    : `Taken ${formats.nearby(date, entryDate, "short")}`;
}
