import { yearText } from "../days";
import { percentText } from "../figures";
import { tallyText } from "../habits/words";
import { totalOf } from "../lists";
import { counted } from "../text";
import { gapOf, liftOf } from "./mood";

/** A point's name: "Sat, Oct 10", "Oct 5 – Oct 11", "October 2026" or "2026". */
export function pointText(grain, { from, to }, formats) {
  if (grain === "day") return formats.medium(from);
  if (grain === "week") return formats.span({ from, to }, from);
  return grain === "month" ? formats.monthAndYear(from) : yearText(from);
}

/** "21 days · up 0.4 on September". With no ratings in the period before, only the days. */
export function basisText({ unit, mood, before }, formats) {
  const days = counted(mood.days, "day");
  if (before.days === 0) return days;
  const gap = gapOf(mood, before);
  const change =
    gap === 0 ? "level with" : `${gap > 0 ? "up" : "down"} ${Math.abs(gap).toFixed(1)} on`;
  const names = { week: () => "the week before", month: formats.month, year: yearText };
  return `${days} · ${change} ${names[unit](before.from)}`;
}

/** "+1.3" or "−0.4". */
export const gapText = (gap) => `${gap < 0 ? "−" : "+"}${Math.abs(gap).toFixed(1)}`;

/** "Walk, 75%, 3 of 4 due days". */
export const spokenTally = (name, tally) =>
  `${name}, ${tally.due > 0 ? `${percentText(tally.consistency)}, ` : ""}${tallyText(tally)}`;

/** The trend as it is spoken. At least one point must be rated. */
export function trendText(points, grain, formats) {
  const ranked = points.filter(({ days }) => days > 0).sort(liftOf);
  const days = totalOf(ranked.map((point) => point.days));
  const at = (point) => `${point.average} (${pointText(grain, point, formats)})`;
  return `Mood trend by ${grain}: ${counted(days, "day")} rated, lowest ${at(ranked[0])}, highest ${at(ranked.at(-1))}`;
}
