import { createHash } from "node:crypto";
import {
  choosePin,
  provePin,
  secondsBlocked,
  turnLockOff,
  unlockWithBiometrics,
  unlockWithPin,
} from "../../actions/lock";
import { pickPictures } from "../../actions/photoUpkeep";
import { changeSettings } from "../../actions/settings";
import { aPhone, openTestJournal, restart } from "../../test/journal";

const isLocked = (journal) => journal.lock.getState().isLocked;
const fail = async () => Promise.reject(new Error("Out of order."));

async function withLockOn() {
  const journal = await openTestJournal({ now: "2027-01-12T14:00Z" });
  await changeSettings(journal, { onboarded: true });
  await choosePin(journal, "1234");
  return journal;
}

const locked = async () => restart(await withLockOn());

function whileAway({ ports }, passTime, appState = "background") {
  ports.lifecycle.set(appState);
  passTime(ports.clock);
  ports.lifecycle.set("active");
}

async function guessWrong(journal, count, attempt = unlockWithPin) {
  for (let i = 0; i < count; i++) await expect(attempt(journal, "0000")).rejects.toThrow(/wrong/i);
}

describe("the PIN", () => {
  test("is kept as a SHA-256 hash, under a new salt each time", async () => {
    const journal = await withLockOn();
    const read = async () => JSON.parse(await journal.ports.secrets.get("dayhue.pin"));
    const { salt, ...rest } = await read();
    expect(rest).toEqual({ hash: createHash("sha256").update(`${salt}1234`).digest("hex") });

    await choosePin(journal, "1234");
    expect((await read()).salt).not.toBe(salt);
  });

  test.each(["123", "12345", "12a4", ""])("cannot be %p", async (pin) => {
    await expect(choosePin(await openTestJournal(), pin)).rejects.toThrow("A PIN has 4 digits.");
  });

  test("goes when the lock is turned off, and the next start is open", async () => {
    const journal = await withLockOn();
    await turnLockOff(journal, "1234");
    expect(await journal.ports.secrets.names()).toEqual([]);
    expect(isLocked(await restart(journal))).toBe(false);
  });

  test("that cannot be stored leaves the lock off", async () => {
    const journal = await openTestJournal();
    journal.ports.secrets.set = fail;
    await expect(choosePin(journal, "1234")).rejects.toThrow();
    expect(isLocked(await restart(journal))).toBe(false);
  });
});

describe("a return", () => {
  test.each([
    ["after 60 s", false, (clock) => clock.advance(60_000)],
    ["after 60.001 s", true, (clock) => clock.advance(60_001)],
    [
      "after a sleep that stopped the steady clock",
      true,
      (clock) => clock.set("2027-01-12T15:00Z"),
    ],
    ["with the clock set back to 13:59", true, (clock) => clock.set("2027-01-12T13:59Z")],
    [
      "after ten minutes, with the clock set to just after leaving",
      true,
      (clock) => {
        clock.advance(600_000);
        clock.set("2027-01-12T14:00:10Z");
      },
    ],
  ])("%s: locked is %p", async (_, expected, passTime) => {
    const journal = await withLockOn();
    whileAway(journal, passTime);
    expect(isLocked(journal)).toBe(expected);
  });

  test("from a long system prompt does not lock", async () => {
    const journal = await withLockOn();
    whileAway(journal, (clock) => clock.advance(300_000), "inactive");
    expect(isLocked(journal)).toBe(false);
  });

  test("never unlocks, however quick", async () => {
    const journal = await locked();
    whileAway(journal, (clock) => clock.advance(500));
    expect(isLocked(journal)).toBe(true);
  });
});

describe("the photo picker", () => {
  test.each([
    ["on Android, for five minutes", false, ["background"], 300_000],
    ["on Android, for longer", true, ["background"], 300_001],
    [
      "on Android, left while the photos load",
      true,
      ["background", "active", "background"],
      61_000,
    ],
    ["on iOS, left for another app", true, ["inactive", "background"], 61_000],
  ])("%s: locked is %p", async (_, expected, appStates, milliseconds) => {
    const journal = await withLockOn();
    const { clock, lifecycle } = journal.ports;
    journal.ports.photoLibrary = {
      async pick() {
        for (const appState of appStates) lifecycle.set(appState);
        clock.advance(milliseconds);
        lifecycle.set("active");
      },
    };
    await pickPictures(journal, "2027-01-12");
    expect(isLocked(journal)).toBe(expected);
  });

  test("that fails to open lengthens no later absence", async () => {
    const journal = await withLockOn();
    journal.ports.photoLibrary = { pick: fail };
    await expect(pickPictures(journal, "2027-01-12")).rejects.toThrow("Out of order.");
    whileAway(journal, (clock) => clock.advance(61_000));
    expect(isLocked(journal)).toBe(true);
  });
});

describe("wrong tries", () => {
  test("five block even the right PIN and a known face, for 30 s", async () => {
    const journal = await locked();
    journal.ports.biometrics = { recognise: async () => true };
    await guessWrong(journal, 5);
    journal.ports.clock.advance(29_999);
    await expect(unlockWithPin(journal, "1234")).rejects.toThrow("Too many");
    await unlockWithBiometrics(journal);
    expect(isLocked(journal)).toBe(true);

    journal.ports.clock.advance(1);
    await expect(unlockWithPin(journal, "0000")).rejects.toThrow("4 tries left");
    await unlockWithPin(journal, "1234");
    expect(isLocked(journal)).toBe(false);
  });

  test("are not given back by a restart or a changed clock", async () => {
    let journal = await locked();
    await guessWrong(journal, 4);
    journal = await restart(journal);
    await guessWrong(journal, 1);
    journal.ports.clock.set("2027-01-13T14:00Z");
    expect(secondsBlocked(journal)).toBe(30);
    expect(secondsBlocked(await restart(journal))).toBe(30);
  });

  test("at changing the PIN and at turning the lock off share the limit", async () => {
    const journal = await withLockOn();
    await guessWrong(journal, 3, provePin);
    await guessWrong(journal, 2, turnLockOff);
    await expect(turnLockOff(journal, "1234")).rejects.toThrow("Too many");
    expect(journal.settings.getState().lockEnabled).toBe(true);
  });

  test("typed faster than they are judged all count", async () => {
    const journal = await locked();
    const pins = ["0001", "0002", "0003", "0004", "0005", "1234"];
    await Promise.allSettled(pins.map((pin) => unlockWithPin(journal, pin)));
    expect(isLocked(journal)).toBe(true);
  });

  test("that cannot be counted are not judged", async () => {
    const journal = await locked();
    journal.ports.keyValue.setItem = fail;
    await expect(unlockWithPin(journal, "1234")).rejects.toThrow("Out of order.");
    expect(isLocked(journal)).toBe(true);
  });
});

describe("at start", () => {
  test("a journal that came to a new phone alone is locked, and has no PIN", async () => {
    const old = await withLockOn();
    await old.close();
    const journal = await openTestJournal({ ports: { ...aPhone(), sqlite: old.ports.sqlite } });
    expect(journal.lock.getState()).toMatchObject({ isLocked: true, hasPin: false });
    expect(journal.settings.getState().lockEnabled).toBe(true);
  });

  test("a PIN that outlived its journal is removed", async () => {
    const { secrets } = (await withLockOn()).ports;
    const journal = await openTestJournal({ ports: { ...aPhone(), secrets } });
    expect(isLocked(journal)).toBe(false);
    expect(await secrets.names()).toEqual([]);
  });

  test.each([
    ["secrets", ({ secrets }) => (secrets.get = fail)],
    ["settings", ({ keyValue }) => keyValue.setItem("dayhue.settings", "{")],
    ["tries", ({ keyValue }) => keyValue.setItem("dayhue.pinTries", "{")],
  ])("the journal stays shut if the %s cannot be read", async (_, damage) => {
    const journal = await withLockOn();
    await damage(journal.ports);
    await expect(restart(journal)).rejects.toThrow();
  });
});
