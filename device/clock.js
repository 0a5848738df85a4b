import { getCalendars } from "expo-localization";
import { wallClockAt } from "../domain/zones";

// Some Android phones name their zone so. Hermes refuses the name, and does better with none.
const BARE_OFFSET = /^GMT[+-]/;

export const clock = {
  now: () => new Date(),
  /** Asked of the system each time: Hermes may keep the zone that it started with. */
  timeZone() {
    const { timeZone } = getCalendars()[0];
    return timeZone && !BARE_OFFSET.test(timeZone) ? timeZone : undefined;
  },
  today: () => wallClockAt(clock.now(), clock.timeZone()).date,
  /** Milliseconds that no change of the clock can move, though sleep may stop them. */
  elapsed: () => performance.now(),
};
