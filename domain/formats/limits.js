import { withThousands } from "../text";

const MB = 1_000_000;

/** Of one file or zip member, once unpacked. Thirty years with twenty habits come to 40 MB. */
export const MOST_BYTES = 250 * MB;

/** Of a zip. Five photos a day for thirty years come to 55,000. */
export const MOST_MEMBERS = 200_000;

/** How much larger a zip may be unpacked than packed. Photos do not grow at all. */
export const MOST_GROWTH = 1000 * MB;

/** In a file from another app. Five moods a day for thirty years come to 55,000. */
export const MOST_ROWS = 500_000;

/** Of lists and records inside each other. An export has six levels. */
export const DEEPEST_NESTING = 32;

/** Why a file is turned away. */
export const UNREADABLE = {
  empty: "This file is empty.",
  damaged: "The file is damaged or cut off. Try another copy of it.",
  foreign: "This file is not a Dayhue export, nor one from Daylio, Pixels, Pixy or Loop.",
  notText:
    "This file is not a journal, or its text was not saved as UTF-8. From a spreadsheet, save it as “CSV UTF-8”.",
  newer: "This file comes from a newer Dayhue. Update the app to restore it.",
  tooLarge: `This file holds more than the ${MOST_BYTES / MB} MB that Dayhue can read at once.`,
  tooManyRows: `This file has more than the ${withThousands(MOST_ROWS)} rows that Dayhue can import at once.`,
  zipTooLarge: `This zip is past what Dayhue can read: ${withThousands(MOST_MEMBERS)} files, or ${withThousands(MOST_GROWTH / MB)} MB more once unpacked.`,
  zipLocked: "This zip has a password, or is packed in a way that Dayhue cannot open.",
  tooDeep: `This file is nested more than ${DEEPEST_NESTING} levels deep, so it is not a journal.`,
};
