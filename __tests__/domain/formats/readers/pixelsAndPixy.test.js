import { PIXELS, PIXY } from "../../../../test/otherApps";
import { daysIn, readingOf } from "../../../../test/readings";

describe("Pixels", () => {
  test("several scores give their mean, and a note is plain text", async () => {
    expect(await daysIn(PIXELS)).toEqual([
      ["2024-12-01", 2, [], ""],
      ["2025-03-14", 7, ["calm"], "Pie & <b>tea</b>\nThen rain"],
    ]);
  });

  test.each([
    [2020, { mood: 5, emotions: ["calm"], notes: "Snow" }],
    [2022, { entries: [{ type: "Mood", value: 5, notes: "Snow", tags: PIXELS[0].tags }] }],
  ])("the shape of %i is read", async (_, day) => {
    expect(await daysIn([{ date: "2020-1-2", ...day }])).toEqual([
      ["2020-01-02", 10, ["calm"], "Snow"],
    ]);
  });

  test("another type of record is left out, and a score off the scale is asked about", async () => {
    const others = [
      { date: "2025-3-1", type: "Sleep", scores: [4] },
      { date: "2025-3-2", scores: [7] },
    ];
    expect(await readingOf([...PIXELS, ...others])).toMatchObject({
      source: "pixels",
      unknownMoods: ["7"],
      leftOut: [{ what: "Entry 3 (2025-3-1)", why: "“Sleep” is not a mood record." }],
    });
  });
});

describe("Pixy", () => {
  test.each([
    ["today’s shape", PIXY],
    [
      "the older shape",
      { items: { ...PIXY.items }, settings: { tags: [{ id: "a", name: "Garden" }] } },
    ],
  ])("in %s, 6 and 7 round up, on the day that was written down", async (_, content) => {
    expect(await daysIn(content, { timeZone: "Europe/Paris" })).toEqual([
      [
        "2025-03-03",
        7,
        ["Garden", "at ease"],
        "08:00 · neutral\nSlow start\nSleep: very bad\n00:30 · good\nBetter",
      ],
    ]);
  });

  test("the seven steps become 1, 2, 4, 6, 7, 9 and 10", async () => {
    const items = "extremely_bad very_bad bad neutral good very_good extremely_good"
      .split(" ")
      .map((rating, index) => ({ date: `2025-03-0${index + 1}`, rating }));
    expect((await daysIn({ items })).map(([, rating]) => rating)).toEqual([1, 2, 4, 6, 7, 9, 10]);
  });
});
