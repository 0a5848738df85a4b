import { SKIPPED } from "../domain/habits/log";
import { dayNumberOf, upsertRows } from "./sql";

const CHECK_INS = {
  table: "checkIns",
  key: ["habitId", "date"],
  columns: ["id", "habitId", "date", "count", "skipped", "updatedAt"],
};
const MARK = `iif(skipped, ${SKIPPED}, count)`;

/** A log for each habit, in the order of the ids. Each crosses as one row of day, mark, day, … */
export async function readLogs(db, habitIds) {
  const rows = await db.all(
    `SELECT (SELECT group_concat((${dayNumberOf("date")}) || ',' || ${MARK})
             FROM checkIns WHERE habitId = listed.value) AS numbers
     FROM json_each(?) AS listed ORDER BY listed.key`,
    [JSON.stringify(habitIds)],
  );
  return rows.map((row) => {
    const numbers = JSON.parse(`[${row.numbers ?? ""}]`);
    const log = new Map();
    for (let i = 0; i < numbers.length; i += 2) log.set(numbers[i], numbers[i + 1]);
    return log;
  });
}

/** A map from habit id to its mark on that date. */
export async function readMarksOn(db, date) {
  const rows = await db.all(
    `SELECT habitId, ${MARK} AS mark FROM checkIns
     WHERE habitId IN (SELECT id FROM habits) AND date = ?`,
    [date],
  );
  return new Map(rows.map(({ habitId, mark }) => [habitId, mark]));
}

export async function writeMark(tx, habitId, date, mark) {
  if (mark === 0) {
    await tx.run("DELETE FROM checkIns WHERE habitId = ? AND date = ?", [habitId, date]);
  } else {
    await tx.run(
      `INSERT INTO checkIns (${CHECK_INS.columns}) VALUES (?1, ?2, ?3, ?4, ?5, ?6)
       ON CONFLICT (habitId, date) DO UPDATE SET count = ?4, skipped = ?5, updatedAt = ?6`,
      [tx.newId(), habitId, date, Math.max(0, mark), mark === SKIPPED, tx.now],
    );
  }
  tx.touch("checkIns", date);
}

/** Every check-in, or only those of one habit. */
export async function readCheckIns(db, onlyHabitId) {
  const rows = await db.json(
    `SELECT json_group_array(json_array(${CHECK_INS.columns})) FROM checkIns
     ${onlyHabitId ? "WHERE habitId = ?" : ""}`,
    onlyHabitId ? [onlyHabitId] : [],
  );
  return rows.map(([id, habitId, date, count, skipped, updatedAt]) => {
    return { id, habitId, date, count, skipped: Boolean(skipped), updatedAt };
  });
}

export async function putCheckIns(tx, checkIns) {
  await upsertRows(tx, CHECK_INS, checkIns);
  tx.touch("checkIns");
}
