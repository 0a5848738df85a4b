/** The apps whose files can be imported, by a reader's `source`, and how to get a file from each. */
export const OTHER_APPS = {
  daylio: {
    name: "Daylio",
    brings: "Moods, notes, activities, photos and goals",
    steps: [
      "In Daylio, open More, then Backup & Restore.",
      "Under Advanced Options, choose Export.",
    ],
    tip: "A CSV from Export Entries works too, but has no photos or goals.",
  },
  pixels: {
    name: "Pixels",
    brings: "Moods, notes, emotions and tags",
    steps: ["In Pixels, open Settings.", "Choose to export your pixels."],
    tip: "The file’s name ends in .json.",
  },
  pixy: {
    name: "Pixy",
    brings: "Moods, notes, emotions and tags",
    steps: ["In Pixy, open Settings, then Data.", "Choose Export."],
    tip: "Take the JSON file, not the CSV. Pixy puts no photos in it.",
  },
  loop: {
    name: "Loop",
    brings: "Habits, ticks, amounts, skips and notes",
    steps: ["In Loop Habit Tracker, open Settings.", "Choose Export as CSV."],
    tip: "Leave the zip as it is. Loop’s full backup, which ends in .db, cannot be read.",
  },
};
