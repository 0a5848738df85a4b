import { addUnder } from "../../lists";
import { escapeText, noteFromText } from "../../notes/text";
import { Refusal } from "../../refusal";
import { shortened } from "../../text";
import { importing } from "../importing";
import { settleDates } from "../importing/dates";
import { asKeyword, asNumber } from "../importing/loose";
import { findHeader, readTable } from "../importing/table";
import { MOST_BYTES, MOST_ROWS, UNREADABLE } from "../limits";
import { memberNamed } from "../zipReader";
import { loopValueOf, routineOfLoopHabit } from "./loopHabit";

const HABITS = "Habits.csv";
const HISTORY = /^(\d+)[^/]*\/Checkmarks\.csv$/;
const END_OF_A_DATE = /\d"?[,;\t]/;
// Before Loop 2.3.1 a habit's history has no header.
const NO_HEADER = { names: ["date", "value", "notes"], index: -1, delimiter: "," };

export const loop = {
  source: "loop",
  recognises: ({ members }) => Boolean(memberNamed(members, HABITS)),
  read: importing(async ({ members }, context) => {
    const list = memberNamed(members, HABITS);
    const histories = historiesBeside(list, members);
    const habits = await readHabits(await list.text(/position/i), context);
    const found = { moments: [], routines: [] };
    let rowCount = 0;

    for (const [index, habit] of habits.entries()) {
      const report = () => context.report("Reading the habits", index / habits.length);
      const history = histories.get(habit.position)?.shift();
      const rows = history ? await readHistory(history, habit, { ...context, report }) : [];
      rowCount += rows.length;
      if (rowCount > MOST_ROWS) throw new Refusal(UNREADABLE.tooManyRows);
      if (!history)
        context.findings.leaveOut(`History of ${shortened(habit.name)}`, "it is not in the file.");

      found.routines.push(routineOfLoopHabit(habit, rows, context));
      for (const row of rows.filter(({ note }) => note)) {
        context.findings.remark("habitNote", row);
        found.moments.push({
          date: row.date,
          noteHtml: `<p><b>${escapeText(habit.name)}</b></p>${noteFromText(row.note)}`,
        });
      }
    }
    for (const { name } of [...histories.values()].flat()) {
      context.findings.leaveOut(shortened(name), "the habit is not in the file.");
    }
    return found;
  }),
};

/** The habits' own files, by position: a folder's name may have lost all the rest. */
function historiesBeside(list, members) {
  const root = list.name.slice(0, -HABITS.length);
  const histories = new Map();
  let size = list.size;
  for (const member of members.filter(({ name }) => name.startsWith(root))) {
    const position = Number(HISTORY.exec(member.name.slice(root.length))?.[1]);
    if (Number.isNaN(position)) continue;
    addUnder(histories, position, member);
    size += member.size;
  }
  if (size > MOST_BYTES) throw new Refusal(UNREADABLE.tooLarge);
  return histories;
}

function readHabits(text, { report, findings }) {
  const header = findHeader(text, (names) => names.includes("position") && names.includes("name"));
  if (!header) throw new Refusal(UNREADABLE.foreign);
  const wholeOr1 = (cell) => (/^[1-9]\d{0,5}$/.test(cell) ? Number(cell) : 1);

  return readTable(text, header, report, ({ label, cell }) => {
    if (cell("question") || cell("description")) findings.remark("habitDescription", label);
    return {
      position: asNumber(cell("position")),
      name: cell("name"),
      type: asKeyword(cell("type")),
      times: wholeOr1(cell("frequencynumerator") || cell("numrepetitions")),
      days: wholeOr1(cell("frequencydenominator") || cell("interval")),
      unit: shortened(cell("unit")),
      target: asNumber(cell("target value")),
      isCeiling: asKeyword(cell("target type")) === "at most",
      archived: asKeyword(cell("archived?")) === "true",
    };
  });
}

async function readHistory(member, habit, context) {
  const text = await member.text(END_OF_A_DATE, context.report);
  const header = /^\d/.test(text) ? null : findHeader(text, (names) => names.includes("value"));
  const rows = await readTable(
    text,
    header ?? NO_HEADER,
    context.report,
    ({ label, cell, overflow }) => ({
      label: `${label} of ${shortened(habit.name)}`,
      dateText: cell("date"),
      value: loopValueOf(cell("value")),
      note: cell("notes") + overflow,
    }),
  );
  const dated = await settleDates(rows, context);
  for (const { label } of dated.filter(({ value }) => Number.isNaN(value))) {
    context.findings.leaveOut(label, "the value cannot be read.");
  }
  return dated;
}
