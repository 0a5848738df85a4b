/**
 * The interface through which reminders reach the phone. An entry hands in the one that works.
 *
 * - `schedule(id, time, repeat, message)` asks for permission if need be, and resolves to false
 *   when it is denied. `time` is a Date, `repeat` is "none" or "daily", and `message` is
 *   `{ title, body, date }`. A second call with one id replaces the first.
 * - `cancel(id)` and `cancelAll()` resolve once the reminders are gone, delivered ones too.
 * - `onTap(listener)` tells the `date` of a tapped reminder, starting with a tap that came while
 *   nobody listened. It returns the function that stops listening.
 */
export function defineNotifier({ schedule, cancel, cancelAll, onTap }) {
  return { schedule, cancel, cancelAll, onTap };
}
