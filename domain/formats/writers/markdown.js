import { spokenRating } from "../../../constants/moods";
import { timeOf } from "../../events/occurrences";
import { repeatText } from "../../events/words";
import { scheduleText } from "../../habits/words";
import { dotted } from "../../text";
import { daysOf } from "./days";
import { literal, markdownOfNote, plainLine } from "./noteMarkdown";

const paragraphs = (parts) => parts.filter(Boolean).join("\n\n");
const listed = (label, names) => names.length > 0 && `*${label}:* ${literal(names.join(", "))}`;

/** Gives `writePage(name, text)` the journal for reading: a page a year, and one for the rest. */
export async function writeMarkdown(records, { formats, report }, writePage) {
  const years = new Map();
  const days = daysOf(records);
  for (const [index, day] of days.entries()) {
    await report("Writing your days", index / days.length);
    const year = day.date.slice(0, 4);
    if (!years.has(year)) years.set(year, [`# ${year}`]);
    years.get(year).push(daySection(day, records.habits, formats));
  }

  const pages = [...years].map(([year, sections]) => [`Journal ${year}.md`, sections]);
  pages.push(["Habits and events.md", otherSections(records, formats)]);
  for (const [index, [name, sections]] of pages.entries()) {
    await report("Packing your days", index / pages.length);
    await writePage(name, `${paragraphs(sections)}\n`);
  }
}

function daySection(day, habits, formats) {
  const { date, rating, place, bookmarked, noteHtml, tags, checkIns, photos } = day;
  const ticked = habits.map(({ id, name }) => checkInText(name, checkIns.get(id)));
  return paragraphs([
    `## ${formats.full(date)}`,
    dotted([
      rating && `**${spokenRating(rating)}**`,
      plainLine(literal(place)),
      bookmarked && "Bookmarked",
    ]),
    markdownOfNote(noteHtml),
    ...photos.map(({ localUri, missing }) => !missing && `![Photo](${localUri})`),
    listed("Tags", tags),
    listed("Dailies", ticked.filter(Boolean)),
  ]);
}

function checkInText(name, { count = 0, skipped = false } = {}) {
  if (skipped) return `${name} (skipped)`;
  return count > 1 ? `${name} × ${count}` : count === 1 && name;
}

function otherSections({ habits, events, settings }, formats) {
  const calendar = { formats, weekStart: settings.weekStart };
  return [
    "# Habits",
    ...habits.flatMap((habit) => [
      `## ${literal(habit.name)}`,
      dotted([
        scheduleText(habit, calendar),
        `Started ${formats.shortWithYear(habit.startDate)}`,
        habit.archived && "Archived",
      ]),
    ]),
    "# Events",
    ...events.flatMap((event) => [
      `## ${literal(event.title)}`,
      dotted([
        [event.startDate, event.endDate].filter(Boolean).map(formats.shortWithYear).join(" – "),
        timeOf(event) && formats.time(event.time),
        event.recurrence !== "none" && repeatText(event, formats),
      ]),
      ...event.note.split(/[\r\n]/).map((line) => plainLine(literal(line.trim()))),
    ]),
  ];
}
