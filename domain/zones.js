import { MS_PER_DAY } from "./days";
import { remembering } from "./remembering";

/** What a calendar and a clock show in that time zone at that instant: `{ date, time }`. */
export function wallClockAt(instant, timeZone) {
  // Read from the text, "03/31/2025, 18:05", since not every Hermes has `formatToParts`.
  const [month, day, year, hour, minute] = formatterFor(timeZone).format(instant).match(/\d+/g);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/**
 * The instant when that zone's calendar and clock show `{ date, time }`. A time that a clock change
 * repeats means its first coming, and one that it skips comes as much later as was skipped.
 */
export function instantAt(wallClock, timeZone) {
  const shown = asIfUtc(wallClock);
  const offsetAt = (instant) => asIfUtc(wallClockAt(instant, timeZone)) - instant;
  const isRight = (instant) => instant + offsetAt(instant) === shown;

  const byOldOffset = shown - offsetAt(shown - MS_PER_DAY);
  if (isRight(byOldOffset)) return new Date(byOldOffset);
  const byNewOffset = shown - offsetAt(shown + MS_PER_DAY);
  return new Date(isRight(byNewOffset) ? byNewOffset : byOldOffset);
}

const asIfUtc = ({ date, time }) => Date.parse(`${date}T${time}:00Z`);

const formatterFor = remembering(
  (timeZone) =>
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    }),
);
