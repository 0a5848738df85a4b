import { createStore } from "zustand/vanilla";
import { createDateFormats } from "../domain/dateFormats";
import { openDatabase } from "../storage/database";
import { createLiveQueries } from "../storage/liveQueries";
import { openSettings } from "../storage/settings";
import { finishErasing } from "./erase";
import { followAbsences } from "./followAbsences";
import { followToday } from "./followToday";
import { openLock } from "./openLock";

/**
 * Opens what every action takes as its first argument. A follower is `(journal) => stop`, and
 * reacts to changes for as long as the journal is open.
 */
export async function openJournal(ports, followers = []) {
  await finishErasing(ports);
  const settings = await openSettings(ports);
  const database = await openDatabase(ports);
  const lock = await openLock({ ports, database, settings }).catch(async (error) => {
    await database.close();
    throw error;
  });
  const journal = {
    ports,
    database,
    settings,
    lock,
    queries: createLiveQueries(database),
    formats: createDateFormats(ports.locale.read()),
    /** A store of today's date. */
    today: createStore(() => ports.clock.today()),
    /** A store of how many reminders the phone will not allow, or null before the first plan. */
    refusedReminders: createStore(() => null),
    async close() {
      await Promise.all(stops.splice(0).map((stop) => stop()));
      await Promise.all([settings.close(), database.close()]);
    },
  };
  const stops = [followToday, followAbsences, ...followers].map((follow) => follow(journal));
  return journal;
}
