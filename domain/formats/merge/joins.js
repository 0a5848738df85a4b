// What a record on the phone takes from its twin in a file. Its own fields stay, and its empty
// ones are filled. Each gives the fields to set.
import { shiftDate, toDay } from "../../days";
import { isSamePlan, planOn, plansBefore } from "../../habits/plans";
import { textOfNote } from "../../notes/text";

// An imported note's time can depend on where the phone is, and must not make it another note.
const IMPORTED_TIME = /^\d\d:\d\d · /gm;

const WORD_OR_SIGN = /[\p{Ll}\p{Lu}\d]+|\S/gu;

/** Notes are compared word by word, so that "happy" is not found in "unhappy". */
const wordsOf = (text) => text.replace(IMPORTED_TIME, "").match(WORD_OR_SIGN)?.join(" ");

function joinNotes(mine, theirs, gap, textOf = String) {
  if (mine === theirs) return mine;
  const [myText, theirText] = [textOf(mine), textOf(theirs)];
  const [kept, offered] = [wordsOf(myText), wordsOf(theirText)];
  if (!offered) return mine;
  if (!kept) return theirs;
  if (` ${kept} `.includes(` ${offered} `)) return mine;
  // A later export of a day has the phone's whole lines, formatting and all, among further ones.
  const isContinued = theirs.includes(mine) && `\n${theirText}\n`.includes(`\n${myText}\n`);
  return isContinued ? theirs : mine + gap + theirs;
}

const joinEntries = (mine, theirs) => ({
  rating: mine.rating ?? theirs.rating,
  noteHtml: joinNotes(mine.noteHtml, theirs.noteHtml, "<p><br></p>", textOfNote),
  promptId: mine.promptId ?? theirs.promptId,
  tagIds: [...new Set([...mine.tagIds, ...theirs.tagIds])],
  locationId: mine.locationId ?? theirs.locationId,
  bookmarked: mine.bookmarked || theirs.bookmarked,
  status: mine.status === "complete" ? mine.status : theirs.status,
});

function joinCheckIns(mine, theirs) {
  const count = Math.max(mine.count, theirs.count);
  return { count, skipped: count === 0 && (mine.skipped || theirs.skipped) };
}

const joinHabits = (mine, theirs) => ({
  reminderTime: mine.reminderTime ?? theirs.reminderTime,
  ...(theirs.startDate < mine.startDate && earlierLife(mine, theirs)),
});

/** The days before the phone's start keep the file's plans and pauses, so none turns into a miss. */
function earlierLife(mine, theirs) {
  const start = toDay(mine.startDate);
  const eve = shiftDate(mine.startDate, -1);
  const plans = plansBefore(theirs, start);
  if (isSamePlan(plans.at(-1), planOn(mine, start))) plans.pop();
  const pauses = theirs.pauses
    .filter(({ from }) => from <= eve)
    .map(({ from, to }) => ({ from, to: to !== null && to < eve ? to : eve }));
  return {
    startDate: theirs.startDate,
    pauses: [...pauses, ...mine.pauses],
    earlierPlans: [...plans, ...mine.earlierPlans.filter(({ until }) => until > eve)],
  };
}

function joinEvents(mine, theirs) {
  // An end belongs to its start and its rhythm, and means nothing beside others.
  const isSameSeries = mine.startDate === theirs.startDate && mine.recurrence === theirs.recurrence;
  return {
    note: joinNotes(mine.note, theirs.note, "\n\n"),
    ...(!mine.allDay && { time: mine.time ?? theirs.time }),
    ...(isSameSeries && {
      endDate: mine.endDate ?? theirs.endDate,
      recurrenceEnd: mine.recurrenceEnd ?? theirs.recurrenceEnd,
    }),
  };
}

/** A photo changes only by getting back its picture. */
function joinPhotos(mine, { missing, width, height, takenAt, contentHash }) {
  if (!mine.missing || missing) return {};
  return { missing, width, height, contentHash, takenAt: mine.takenAt ?? takenAt };
}

export const JOINS = {
  tags: () => ({}),
  locations: (mine, theirs) => ({ name: mine.name || theirs.name }),
  habits: joinHabits,
  events: joinEvents,
  entries: joinEntries,
  checkIns: joinCheckIns,
  photos: joinPhotos,
};

/** Whether both have something of their own to say about the day. `joined` is the outcome. */
export const entriesClash = (mine, theirs, joined) =>
  (theirs.rating !== null && theirs.rating !== joined.rating) ||
  (theirs.locationId !== null && theirs.locationId !== joined.locationId) ||
  (joined.noteHtml !== mine.noteHtml && joined.noteHtml !== theirs.noteHtml);
