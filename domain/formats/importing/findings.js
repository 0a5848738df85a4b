// What an import could not bring as it was. All of it is told to the person.
import { LONGEST_HABIT_NAME } from "../../habits/schema";
import { LONGEST_TAG_NAME } from "../../tags/schema";
import { counted, firstFew } from "../../text";

const REMARKS = {
  joinedDay: (dates) => ({
    title: `${counted(dates.length, "day")} with several moods`,
    text: "Each is one entry, with the mean rating, all the tags, and the notes in order.",
  }),
  longName: (names) => ({
    title: `${counted(names.length, "name")} shortened`,
    text: `A tag holds ${LONGEST_TAG_NAME} characters and a habit ${LONGEST_HABIT_NAME}: ${firstFew(names)}`,
  }),
  unusedTag: (names) => ({
    title: `${counted(names.length, "unused tag")} left out`,
    text: `On no day in the file: ${firstFew(names)}.`,
  }),
  namelessTag: (dates) => ({
    title: `Nameless tags left out on ${counted(dates.length, "day")}`,
    text: "The file no longer says what they were called.",
  }),
  strangeColumn: (names) => ({
    title: `${counted(names.length, "column")} left out`,
    text: `Dayhue has no place for ${firstFew(names)}.`,
  }),
  strangeTime: (rows) => ({
    title: `${counted(rows.length, "time")} of day left out`,
    text: `The time cannot be read in ${firstFew(rows)}. The rest is kept.`,
  }),
  roundedAmount: (days) => ({
    title: `${counted(days.length, "amount")} rounded`,
    text: "Dayhue counts in whole numbers. No day moves over or under its target.",
  }),
  skip: (rows) => ({
    title: `${counted(rows.length, "skip")} among the check-ins`,
    text: "A skipped day stays skipped, and breaks no streak.",
  }),
  habitNote: (rows) => ({
    title: `${counted(rows.length, "note")} on habits`,
    text: "Each joins its day’s entry, under the habit’s name.",
  }),
  habitDescription: (names) => ({
    title: `${counted(names.length, "description")} left out`,
    text: "A habit here has a name, but no question or description.",
  }),
};

export function createFindings() {
  const leftOut = [];
  const subjects = new Map(Object.keys(REMARKS).map((kind) => [kind, new Set()]));
  const leaveOut = (what, why) => void leftOut.push({ what, why });
  return {
    leftOut,
    /** For a whole record that does not come in. */
    leaveOut,
    leaveOutPhoto: (date) => leaveOut(`Photo of ${date}`, "the picture is not in the file."),
    /** For anything less than that. */
    remark: (kind, subject) => void subjects.get(kind).add(subject),
    remarks: () =>
      [...subjects].filter(([, all]) => all.size > 0).map(([kind, all]) => REMARKS[kind]([...all])),
  };
}
