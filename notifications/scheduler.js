import { instantAt } from "../domain/zones";

// iOS refuses a reminder whose second has begun by the time it arrives.
const LEAST_NOTICE = 2000;

/**
 * Makes the function that brings the Notifier in line with a plan, touching only what differs.
 * It resolves to false when permission is denied.
 */
export function createScheduler({ notifier, clock }) {
  // What the Notifier holds, by id. A call that fails is not noted, so the next plan repeats it.
  let held = null;

  return async function schedulePlan(plan, timeZone) {
    // Each start begins afresh: a forced stop on Android drops the alarms, yet still lists them.
    if (!held) await notifier.cancelAll();
    held ??= new Map();

    const wanted = new Map(plan.map((one) => [one.id, JSON.stringify([one, timeZone])]));
    const outdated = [...held.keys()].filter((id) => held.get(id) !== wanted.get(id));
    await Promise.allSettled(outdated.map((id) => notifier.cancel(id).then(() => held.delete(id))));

    async function schedule({ id, instant, date, words }) {
      const isAllowed = await notifier.schedule(id, instant, "none", { ...words, date });
      if (isAllowed) held.set(id, wanted.get(id));
      return isAllowed;
    }

    // With nothing new, one is handed over again, to learn of a permission taken back since.
    const missing = plan.filter(({ id }) => !held.has(id));
    const [first, ...others] = (missing.length > 0 ? missing : plan.slice(-1))
      .map((reminder) => ({ ...reminder, instant: instantAt(reminder, timeZone) }))
      .filter(({ instant }) => instant - clock.now() > LEAST_NOTICE);
    // The first settles the permission. The others go together, before the phone suspends the app.
    if (first && !(await schedule(first))) return false;
    await Promise.allSettled(others.map(schedule));
    return true;
  };
}
