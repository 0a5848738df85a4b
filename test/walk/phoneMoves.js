// What happens to the phone. A move that opens another journal hands it to `carryOnIn`.
import { eraseEverything } from "../../actions/erase";
import { followTypedNotes } from "../../actions/followTypedNotes";
import { typeNote } from "../../actions/notes";
import { openTestJournal, restart } from "../journal";
import { exported, restore } from "../journalFiles";
import { aNote } from "./dayMoves";
import { edit, emptyModel } from "./model";

/** Locking and flushing the file for every statement would take most of the walk's time. */
function spareTheDisk({ database }) {
  const sparing = database.read(async (db) => {
    await db.all("PRAGMA locking_mode = EXCLUSIVE");
    await db.all("PRAGMA synchronous = OFF");
  });
  return () => sparing;
}

export const FOLLOWERS = [spareTheDisk, followTypedNotes];

const HOUR = 3_600_000;
const ZONES = ["Pacific/Auckland", "Europe/Lisbon", "America/Los_Angeles"];

const nothingChanges = () => {};

const whileAway = (change) => (scene) => ({
  async act() {
    const { clock, lifecycle } = scene.journal.ports;
    lifecycle.set("background");
    change(clock, scene.chance);
    lifecycle.set("active");
  },
  expected: nothingChanges,
});

export const stayAway = whileAway((clock, { oneOf }) =>
  clock.advance(oneOf([3, 9, 14, 24, 24, 80]) * HOUR),
);

export const fly = whileAway((clock, { oneOf }) => clock.set(clock.now(), oneOf(ZONES)));

export function restartMidSentence({ journal, model, chance, day, date, carryOnIn }) {
  const note = aNote(chance);
  return {
    async act() {
      typeNote(journal, date, note);
      carryOnIn(await restart(journal, FOLLOWERS));
    },
    expected: () => edit(model, day, { note }),
  };
}

export const moveToNewPhone = ({ journal, carryOnIn }) => ({
  async act() {
    const { clock } = journal.ports;
    const next = await openTestJournal({
      now: clock.now(),
      timeZone: clock.timeZone(),
      followers: FOLLOWERS,
    });
    await restore(next, await exported(journal, "zip"));
    carryOnIn(next);
  },
  expected: nothingChanges,
});

export const deleteAll = ({ journal, model, carryOnIn }) => ({
  async act() {
    await eraseEverything(journal);
    carryOnIn(await restart(journal, FOLLOWERS));
  },
  expected: () => Object.assign(model, emptyModel()),
});
