import { createStore } from "zustand/vanilla";
import { JournalClosed } from "./database";
import { createQueue } from "./queue";

const KEY = "dayhue.settings";

/** The settings as a zustand store, with `update` and `close`. A failed read is an error. */
export async function openSettings({ keyValue, crypto, locale }) {
  const saved = await keyValue.getItem(KEY);
  let stored = {
    theme: "system",
    weekStart: locale.read().weekStart,
    reminderTime: null,
    lockEnabled: false,
    lockGraceSec: 60,
    photoBackup: false,
    recoveryCodeSeen: false,
    recoveringFrom: null,
    onboarded: false,
    installId: crypto.newId(),
    ...JSON.parse(saved),
  };
  if (saved === null) await keyValue.setItem(KEY, JSON.stringify(stored));

  const { setState, ...store } = createStore(() => stored);
  const enqueue = createQueue();
  const waiting = [];
  let isClosed = false;

  const publish = () => setState(Object.assign({}, stored, ...waiting), true);

  return {
    ...store,
    /** Shows the change at once, and takes it back if it cannot be stored. */
    update(changes) {
      waiting.push(changes);
      publish();
      return enqueue(async () => {
        try {
          if (isClosed) throw new JournalClosed();
          await keyValue.setItem(KEY, JSON.stringify({ ...stored, ...changes }));
          stored = { ...stored, ...changes };
        } finally {
          waiting.shift();
          publish();
        }
      });
    },
    close: () => enqueue(() => void (isClosed = true)),
  };
}
