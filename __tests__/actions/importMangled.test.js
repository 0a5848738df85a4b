import * as fc from "fast-check";
import { acceptOffer } from "../../actions/restore";
import { Refusal } from "../../domain/refusal";
import { RECORD_TABLES, recordCountsQuery } from "../../storage/records";
import { openTestJournal, stored } from "../../test/journal";
import { pick } from "../../test/journalFiles";
import {
  DAYLIO_CSV,
  DAYLIO_JOURNAL,
  LOOP_FILES,
  PIXELS,
  PIXY,
  aDaylioBackup,
  base64Of,
  zipOf,
} from "../../test/otherApps";

const PICTURE = JSON.stringify({ width: 4, height: 3 });
const SCRAPS = [
  "",
  '"',
  ",",
  "\n",
  "|",
  "\0",
  "<",
  "-",
  "0",
  "9".repeat(30),
  "é".repeat(50),
  "constructor",
];
const VALUES = [
  undefined,
  null,
  true,
  -1,
  0,
  2.5,
  1e99,
  [],
  [null],
  [[1]],
  {},
  { toString: 1 },
  "\ud83d",
  ...SCRAPS,
];

const upToThree = (...parts) => fc.array(fc.tuple(...parts), { minLength: 1, maxLength: 3 });

const mangledText = (text) =>
  upToThree(fc.nat(text.length), fc.nat(12), fc.constantFrom(...SCRAPS)).map((cuts) =>
    cuts.reduce(
      (left, [at, length, scrap]) => left.slice(0, at) + scrap + left.slice(at + length),
      text,
    ),
  );

const slotsIn = (value) =>
  value && typeof value === "object"
    ? Object.keys(value).flatMap((key) => [[value, key], ...slotsIn(value[key])])
    : [];

const mangledJson = (json) =>
  upToThree(fc.nat(slotsIn(json).length - 1), fc.constantFrom(...VALUES)).map((swaps) => {
    const copy = JSON.parse(JSON.stringify(json));
    const slots = slotsIn(copy);
    for (const [index, value] of swaps) slots[index][0][slots[index][1]] = value;
    return copy;
  });

const mangledBytes = (bytes) =>
  fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)).map(([at, byte]) => bytes.with(at, byte));

const mangledMember = (files) =>
  fc
    .constantFrom(...Object.keys(files))
    .chain((name) => mangledText(files[name]).map((text) => zipOf({ ...files, [name]: text })));

test.each([
  ["Daylio CSV", mangledText(DAYLIO_CSV)],
  ["Daylio backup", mangledJson(DAYLIO_JOURNAL).map((json) => aDaylioBackup(PICTURE, json))],
  ["Daylio base64", mangledText(base64Of(DAYLIO_JOURNAL))],
  ["Daylio zip", mangledBytes(aDaylioBackup(PICTURE))],
  ["Pixels file", mangledJson(PIXELS)],
  ["Pixy file", mangledJson(PIXY)],
  ["Loop zip", mangledMember(LOOP_FILES)],
])(
  "a mangled %s comes in as its preview says, or is refused",
  async (_, files) => {
    const journal = await openTestJournal();
    const property = fc.asyncProperty(fc.noBias(files), async (content) => {
      const offer = await pick(journal, content).catch((error) => {
        if (!(error instanceof Refusal)) throw error;
      });
      if (!offer) return;
      await acceptOffer(journal, offer).finally(offer.discard);
      const counts = await stored(journal, recordCountsQuery);
      await journal.database.write(async (tx) => {
        for (const table of [...RECORD_TABLES].reverse()) await tx.run(`DELETE FROM ${table}`);
      });
      expect(counts).toEqual(offer.contents.counts);
    });
    await fc.assert(property, { seed: 10, numRuns: 40 });
  },
  60_000,
);
