export const journalTables = `
CREATE TABLE locations (
  id     TEXT PRIMARY KEY,
  name   TEXT NOT NULL,
  lat    REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng    REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
  manual INTEGER NOT NULL CHECK (manual IN (0, 1))
) STRICT;

-- SQLite folds case in ASCII only, so names and notes are stored folded as well.
CREATE TABLE tags (
  id         TEXT PRIMARY KEY,
  name       TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  foldedName TEXT NOT NULL UNIQUE,
  color      TEXT NOT NULL
) STRICT;

-- The note comes last, so that reading ratings never has to step over it.
CREATE TABLE entries (
  id         TEXT PRIMARY KEY,
  date       TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
  rating     INTEGER CHECK (rating BETWEEN 1 AND 10),
  promptId   TEXT,
  locationId TEXT REFERENCES locations (id) ON DELETE SET NULL,
  bookmarked INTEGER NOT NULL DEFAULT 0 CHECK (bookmarked IN (0, 1)),
  status     TEXT NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'complete')),
  createdAt  TEXT NOT NULL,
  updatedAt  TEXT NOT NULL,
  noteText   TEXT NOT NULL DEFAULT '',
  noteFolded TEXT NOT NULL DEFAULT '',
  noteHtml   TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX entriesAtAGlance ON entries (date, rating, locationId);
CREATE INDEX entriesByLocation ON entries (locationId) WHERE locationId IS NOT NULL;

CREATE TABLE entryTags (
  date  TEXT NOT NULL REFERENCES entries (date) ON DELETE CASCADE,
  tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  PRIMARY KEY (date, tagId)
) STRICT;
CREATE INDEX entryTagsByTag ON entryTags (tagId, date);

CREATE TABLE photos (
  id          TEXT PRIMARY KEY,
  entryDate   TEXT NOT NULL REFERENCES entries (date) ON DELETE CASCADE,
  localUri    TEXT NOT NULL,
  remoteKey   TEXT,
  width       INTEGER NOT NULL,
  height      INTEGER NOT NULL,
  takenAt     TEXT,
  backupState TEXT NOT NULL CHECK (backupState IN ('none', 'pending', 'uploaded', 'failed')),
  createdAt   TEXT NOT NULL,
  contentHash TEXT,
  missing     INTEGER NOT NULL DEFAULT 0 CHECK (missing IN (0, 1))
) STRICT;
CREATE INDEX photosByDate ON photos (entryDate);

-- The photos that the backup may hold, each noted before its upload begins. A row outlives its
-- photo, however that was deleted, until the copy has been removed as well.
CREATE TABLE photoCopies (
  photoId  TEXT PRIMARY KEY,
  failures INTEGER NOT NULL DEFAULT 0,
  problem  TEXT
) STRICT, WITHOUT ROWID;

-- The photos of the backup that a recovery code opened, and how far each has come.
CREATE TABLE photoRecovery (
  copyId    TEXT PRIMARY KEY,
  entryDate TEXT NOT NULL,
  state     TEXT NOT NULL DEFAULT 'waiting' CHECK (state IN ('waiting', 'returned', 'lost')),
  photoId   TEXT,
  problem   TEXT
) STRICT, WITHOUT ROWID;

-- weekdays, pauses and earlierPlans are JSON lists, always read and written with their habit.
CREATE TABLE habits (
  id           TEXT PRIMARY KEY,
  name         TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  icon         TEXT NOT NULL,
  color        TEXT NOT NULL,
  scheduleType TEXT NOT NULL CHECK (scheduleType IN ('daily', 'weekdays', 'timesPerWeek')),
  weekdays     TEXT NOT NULL CHECK (json_valid(weekdays)),
  timesPerWeek INTEGER NOT NULL CHECK (timesPerWeek BETWEEN 1 AND 7),
  targetPerDay INTEGER NOT NULL CHECK (targetPerDay BETWEEN 1 AND 20),
  reminderTime TEXT,
  archived     INTEGER NOT NULL CHECK (archived IN (0, 1)),
  createdAt    TEXT NOT NULL,
  startDate    TEXT NOT NULL CHECK (startDate IS date(startDate)),
  pauses       TEXT NOT NULL CHECK (json_valid(pauses)),
  earlierPlans TEXT NOT NULL CHECK (json_valid(earlierPlans)),
  position     INTEGER NOT NULL
) STRICT;

CREATE TABLE checkIns (
  habitId   TEXT NOT NULL REFERENCES habits (id) ON DELETE CASCADE,
  date      TEXT NOT NULL CHECK (date IS date(date)),
  count     INTEGER NOT NULL CHECK (count >= 0),
  skipped   INTEGER NOT NULL CHECK (skipped IN (0, 1)),
  id        TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  PRIMARY KEY (habitId, date)
) STRICT, WITHOUT ROWID;

CREATE TABLE events (
  id            TEXT PRIMARY KEY,
  title         TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
  category      TEXT NOT NULL CHECK (
                  category IN ('appointment', 'birthday', 'anniversary', 'trip', 'milestone', 'other')),
  startDate     TEXT NOT NULL CHECK (startDate IS date(startDate)),
  endDate       TEXT CHECK (endDate >= startDate),
  allDay        INTEGER NOT NULL CHECK (allDay IN (0, 1)),
  time          TEXT,
  recurrence    TEXT NOT NULL CHECK (recurrence IN ('none', 'daily', 'weekly', 'monthly', 'yearly')),
  recurrenceEnd TEXT CHECK (recurrenceEnd >= startDate),
  note          TEXT NOT NULL
) STRICT;

-- What must travel with the journal though it is no record, such as that it is locked.
CREATE TABLE facts (
  name  TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;
`;
