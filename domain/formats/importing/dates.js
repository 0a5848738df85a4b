import { eachRecord } from "../../progress";
import { Refusal } from "../../refusal";
import { shortened } from "../../text";
import { DATE_ORDERS, readingsOf } from "./dateSpellings";

export const UNDATED = "the date is missing or cannot be read.";

const soleDateOf = (readings) =>
  readings.every(({ date }) => date === readings[0].date) ? readings[0]?.date : undefined;

/**
 * Sets the `date` of rows that have a `label` and a `dateText`, and gives those that got one.
 * "03/04/2025" is settled by `fits(date, row)`, or else by the file's other dates, and never guessed.
 */
export async function settleDates(rows, { report, findings, today }, fits = () => true) {
  const ruledOut = new Set();
  const doubtful = [];

  await eachRecord(rows, "Reading the dates", report, (row) => {
    const readings = readingsOf(row.dateText, today);
    if (readings.length === 0) return findings.leaveOut(row.label, UNDATED);
    row.date = soleDateOf(readings) ?? soleDateOf(readings.filter(({ date }) => fits(date, row)));
    if (!row.date) return doubtful.push({ row, readings });
    if (!readings[0].order) return;
    const givesIt = (order) => readings.some((one) => one.order === order && one.date === row.date);
    for (const order of DATE_ORDERS) if (!givesIt(order)) ruledOut.add(order);
  });

  for (const { row, readings } of doubtful) {
    row.date = soleDateOf(readings.filter(({ order }) => !ruledOut.has(order)));
    if (!row.date) throw ambiguity(row);
  }
  return rows.filter(({ date }) => date);
}

const ambiguity = ({ label, dateText }) =>
  new Refusal(
    `${label} has the ambiguous date “${shortened(dateText)}”: the file does not show which is the day and which the month. Export it again, or write its dates year first, as in 2025-03-31.`,
  );
