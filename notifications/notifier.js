/**
 * The interface through which reminders reach the phone. An entry hands in the one that works.
 *
 * - `schedule(id, time, repeat, message)` resolves to false when permission is denied. `time` is a
 *   Date, `repeat` is "none" or "daily", and a second call with one id replaces the first.
 * - `cancel(id)` and `cancelAll()` resolve once the reminders are gone.
 */
export function defineNotifier({ schedule, cancel, cancelAll }) {
  return { schedule, cancel, cancelAll };
}
