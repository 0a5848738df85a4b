const NOTES_SHOWN = 5;
const PREVIEW_LENGTH = 240;

/** The latest days on which the habit was checked in and a note was written, newest first. */
export const habitNotesQuery = (habitId) => ({
  key: `habit notes ${habitId}`,
  tables: ["entries", "checkIns"],
  read: (db) =>
    db.all(
      `SELECT date, rating, substr(noteText, 1, ${PREVIEW_LENGTH}) AS preview
       FROM checkIns JOIN entries USING (date)
       WHERE habitId = ? AND count > 0 AND noteText != ''
       ORDER BY date DESC LIMIT ${NOTES_SHOWN}`,
      [habitId],
    ),
});
