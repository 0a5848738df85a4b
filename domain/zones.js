const formatters = new Map();

/** What a calendar and a clock show in that time zone at that instant: `{ date, time }`. */
export function wallClockAt(instant, timeZone) {
  if (!formatters.has(timeZone)) formatters.set(timeZone, formatterFor(timeZone));
  // Read from the text, "03/31/2025, 18:05", since not every Hermes has `formatToParts`.
  const [month, day, year, hour, minute] = formatters.get(timeZone).format(instant).match(/\d+/g);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

const formatterFor = (timeZone) =>
  new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  });
