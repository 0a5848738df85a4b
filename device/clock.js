import { getCalendars } from "expo-localization";
import { wallClockAt } from "../domain/zones";

export const clock = {
  now: () => new Date(),
  /** Asked of the system each time: Hermes may keep the zone that it started with. */
  timeZone: () => getCalendars()[0].timeZone ?? undefined,
  today: () => wallClockAt(clock.now(), clock.timeZone()).date,
  /** Milliseconds that no change of the clock can move, though sleep may stop them. */
  elapsed: () => performance.now(),
};
