/**
 * The apps whose files can be imported, by a reader's `source`, and how to get a file from each.
 * Menus change with version and language, so the steps say what to look for.
 */
export const OTHER_APPS = {
  daylio: {
    name: "Daylio",
    brings: "Moods, notes, activities, photos and goals",
    steps: [
      "In Daylio, find the backup options.",
      "Export a backup as a file. This may be among the advanced options.",
    ],
    tip: "The file’s name ends in .daylio. A CSV of your entries works too, but has no photos or goals.",
  },
  pixels: {
    name: "Pixels",
    brings: "Moods, notes, emotions and tags",
    steps: ["In Pixels, open the settings.", "Look for the export of your data."],
    tip: "The file’s name ends in .json.",
  },
  pixy: {
    name: "Pixy",
    brings: "Moods, notes, emotions and tags",
    steps: ["In Pixy, open the settings.", "Look for the export of your data."],
    tip: "Take the JSON file, not the CSV. Pixy puts no photos in it.",
  },
  loop: {
    name: "Loop",
    brings: "Habits, ticks, amounts, skips and notes",
    steps: ["In Loop Habit Tracker, open the settings.", "Look for the export as CSV."],
    tip: "Leave the zip as it is. Loop’s full backup, which ends in .db, cannot be read.",
  },
};
