// Small files as the other apps write them.
import { strToU8, zipSync } from "fflate";

export const DAYLIO_HEADER = "full_date,date,weekday,time,mood,activities,note_title,note";

export const aDaylioCsv = (...rows) => [DAYLIO_HEADER, ...rows, ""].join("\n");

export const DAYLIO_CSV = aDaylioCsv(
  '2025-03-05,5 March,Wednesday,9:00 pm,wiped out ,"night shift ",,"Long one"',
  '2025-03-04,4 March,Tuesday,6:50 pm,rad,"choir | tea / cake",Concert,"We sang, <b>loudly</b> <3<br>Home late"',
  '2025-03-04,4 March,Tuesday,12:46 am,bad,"Choir",,"No sleep <sigh>"',
  '2025-03-03,3 March,Monday,8:15 am,meh,"",,""',
);

export const zipOf = (files) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, data]) => [
        name,
        typeof data === "string" ? strToU8(data) : new Uint8Array(data),
      ]),
    ),
    { mtime: "2025-03-31" },
  );

const march = { year: 2025, month: 2, minute: 5 };

export const DAYLIO_JOURNAL = {
  version: 15,
  pin: "pin-4711",
  customMoods: [
    { id: 1, custom_name: "", mood_group_id: 1, predefined_name_id: 1 },
    { id: 2, custom_name: "foggy", mood_group_id: 4, predefined_name_id: -1 },
  ],
  tags: [
    { id: 0, name: "swim" },
    { id: 1, name: "ironing" },
  ],
  scales: [
    {
      id: 1,
      name: "Energy",
      text_scale: {
        values: [
          { id: 7, name: "Low" },
          { id: 8, name: "High" },
        ],
      },
    },
    { id: 2, name: "Sleep" },
  ],
  assets: [
    { id: 1, type: 1, checksum: "c0ffee" },
    { id: 2, type: 2, checksum: "beef" },
    { id: 3, type: 1, checksum: "10517" },
  ],
  dayEntries: [
    {
      ...march,
      day: 4,
      hour: 23,
      mood: 2,
      scaleValues: [
        { id_scale: 1, id_text_scale_value: 7 },
        { id_scale: 2, time_value: 425 },
      ],
    },
    {
      ...march,
      day: 3,
      hour: 9,
      mood: 1,
      note: "Cold lake 🌊",
      tags: [0],
      assets: [1, 2, 3],
      isFavorite: true,
    },
  ],
  goals: [{ id: 1, goal_id: 40, id_tag: 0, state: 0 }],
  goalEntries: [3, 6].map((day) => ({
    goalId: 40,
    year: 2025,
    month: 3,
    day,
    createdAt: Date.UTC(2025, 2, day, 9),
  })),
};

export const base64Of = (journal, lineEnd = "\n") =>
  Buffer.from(JSON.stringify(journal)).toString("base64").replace(/.{76}/g, `$&${lineEnd}`);

export const aDaylioBackup = (picture, journal = DAYLIO_JOURNAL) =>
  zipOf({ "backup.daylio": base64Of(journal), "/assets/photos/2025/3/c0ffee": picture });

export const PIXELS = [
  {
    date: "2025-3-14",
    type: "Mood",
    scores: [3, 4],
    notes: "Pie & <b>tea</b>\nThen rain",
    tags: [
      { type: "Emotions", entries: ["calm"] },
      { type: "Weather", entries: [] },
    ],
  },
  { date: "2024-12-1", type: "MOOD", scores: [1] },
];

export const PIXY = {
  items: [
    {
      date: "2025-03-03",
      dateTime: "2025-03-03T23:30:00.000Z",
      rating: "good",
      message: "Better",
      tags: [{ id: "a" }],
      emotions: ["at_ease"],
      sleep: { quality: null },
    },
    {
      date: "2025-03-03",
      dateTime: "2025-03-03T07:00:00.000Z",
      rating: "neutral",
      message: "Slow start",
      sleep: { quality: "very_bad" },
    },
  ],
  tags: [{ id: "a", title: "Garden" }],
  settings: { passcode: "pin-4711" },
};

export const LOOP_HEADER =
  "Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?";

export const LOOP_FILES = {
  "Habits.csv": `${LOOP_HEADER}
001,"Stretch, slowly",YES_NO,Did you?,,3,14,#00897B,,,,false
002,散歩,NUMERICAL,,,1,1,#00897B,steps,AT_LEAST,8000.0,false
003,Coffee,NUMERICAL,,,1,1,#00897B,cups,AT_MOST,2.0,true
`,
  "001 Stretch slowly/Checkmarks.csv": `Date,Value,Notes
2025-03-07,UNKNOWN,
2025-03-06,NO,
2025-03-05,SKIP,"Ill, in bed"
2025-03-04,YES_AUTO,
2025-03-03,YES_MANUAL,Stiff
`,
  "002/Checkmarks.csv":
    "Date,Value,Notes\n2025-03-05,SKIP,\n2025-03-04,7900000,\n2025-03-03,12000000,To the sea\n",
  "003 Coffee/Checkmarks.csv": "Date,Value,Notes\n2025-03-03,3000,\n",
  "Checkmarks.csv": "Date,Stretch, slowly,散歩,Coffee,\n",
};
