import { router } from "expo-router";
import { controls } from "./controls";
import { browserPorts } from "./standIns";

/** `window.dayhueDev`: what the dev panel, the browser tests and the benchmark drive. */
export function createDevTools(journalStore) {
  const opened = () =>
    new Promise((resolve, reject) => {
      const unsubscribe = journalStore.subscribe(look);
      function look({ journal, error }) {
        if (!journal && !error) return;
        unsubscribe();
        if (journal) resolve(journal);
        else reject(error);
      }
      look(journalStore.getState());
    });

  // Fetched when first used, so that they add nothing to the start that the benchmark times.
  const loaders = () => import("./browserLoaders");

  return {
    controls,
    files: browserPorts.files,
    /** Replaces the journal with an export. Its photos get painted pictures. */
    load: async (exported) => (await loaders()).loadWithPictures(await opened(), exported),
    /** Loads one of SAMPLES by its key. `options` may set `seed`, or any of its sizes. */
    loadSample: async (name, options) =>
      (await loaders()).loadSample(await opened(), name, options),
    /** Plays a link that reaches the app while it is running. */
    openLink: (href) => router.navigate(href),
    /** The pending reminders, soonest first. */
    reminders: browserPorts.notifier.plan.getState,
    /** Plays a tap on one that `reminders` gave. */
    tapReminder: browserPorts.notifier.tap,
    /** Resolves once every write that is already queued is stored. */
    settle: async () => (await opened()).database.read(() => {}),
    /** Reads the database, after every write that is already queued. */
    query: async (sql, params) => (await opened()).database.read((db) => db.all(sql, params)),
  };
}
