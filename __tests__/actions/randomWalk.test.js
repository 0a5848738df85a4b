import { createChance } from "../../dev/samples/chance";
import { toDate, toDay } from "../../domain/days";
import { Refusal } from "../../domain/refusal";
import { openTestJournal } from "../../test/journal";
import * as days from "../../test/walk/dayMoves";
import * as habits from "../../test/walk/habitMoves";
import * as labels from "../../test/walk/labelMoves";
import { emptyModel, expectedJournal, expectedScreens } from "../../test/walk/model";
import * as phone from "../../test/walk/phoneMoves";
import { storedJournal, watchScreens } from "../../test/walk/screens";

jest.setTimeout(180_000);

const SEED = process.env.WALK_SEED ?? "1";
const ACTIONS = 2000;
const DELETE_ALL_AT = 1600;

const times = (count, ...moves) => moves.flatMap((move) => Array(count).fill(move));

/** The next of these may come before the last is stored. */
const TAPS = [
  ...times(30, habits.tick),
  ...times(12, days.rate),
  ...times(4, days.save, days.bookmark, labels.toggleTag),
];
/** Each is one transaction, so on a full disk it should leave no trace. */
const WRITES = [
  ...TAPS,
  ...times(4, labels.typeTag, labels.setPlace, habits.reschedule),
  ...times(2, days.deleteDay, days.planEvent, habits.start, habits.shelve, days.dropPhoto),
  ...times(1, labels.manageTag, labels.managePlace, habits.putFirst, habits.giveUp),
];
const MOVES = [
  ...WRITES,
  ...times(6, days.write, phone.stayAway),
  ...times(3, days.addPhoto, phone.fly, phone.restartMidSentence),
  ...times(1, habits.moveWeekStart, phone.moveToNewPhone),
];

test(`2,000 random actions with restarts lose nothing and leave no screen stale (seed ${SEED})`, async () => {
  const chance = createChance(SEED);
  const model = emptyModel();
  const underWay = [];
  let journal, screens;

  const today = () => toDay(journal.ports.clock.today());
  const aDay = () => today() - chance.oneOf([-1, 0, 0, 0, 0, 1, 1, 2, chance.between(3, 40)]);
  const settled = () => Promise.all(underWay.splice(0)).then(() => journal.database.read(() => {}));

  function carryOnIn(opened) {
    screens?.close();
    journal = opened;
    screens = watchScreens(journal, aDay());
  }

  function begin({ act, expected }, isDiskFull) {
    if (!expected) return expect(act()).rejects.toThrow(Refusal);
    if (isDiskFull) {
      journal.ports.sqlite.failOnce(/COMMIT/);
      return expect(act()).rejects.toThrow(/disk is full/);
    }
    const acting = act();
    expected();
    return acting;
  }

  carryOnIn(await openTestJournal({ followers: phone.FOLLOWERS }));
  await settled();

  for (let step = 1; step <= ACTIONS;) {
    const move =
      step === DELETE_ALL_AT ? phone.deleteAll : chance.oneOf(underWay.length ? TAPS : MOVES);
    const day = chance.happens(0.4) ? screens.openDay : aDay();
    const when = { step, today: today(), day, date: toDate(day) };
    const turn = move({ journal, screens, model, chance, carryOnIn, ...when });
    if (!turn) continue;

    const isDiskFull = underWay.length === 0 && WRITES.includes(move) && chance.happens(0.05);
    underWay.push(begin(turn, isDiskFull));
    const isAudit = step++ % 50 === 0;
    if (!isAudit && TAPS.includes(move) && chance.happens(0.3)) continue;

    await settled();
    // `when` is on both sides so that a failure names its step.
    expect({ when, ...screens.shown() }).toEqual({
      when,
      ...expectedScreens(model, { ...screens, today: today() }),
    });
    if (isAudit) expect(await storedJournal(journal)).toEqual(expectedJournal(model));
    if (chance.happens(0.1)) {
      carryOnIn(journal);
      await settled();
    }
  }
});
