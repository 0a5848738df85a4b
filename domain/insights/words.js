// An insight says what goes with what, never what causes it. A hint says "may".
import { averageText } from "../figures";
import { counted, withThousands } from "../text";

const OUTCOMES = { lower: "lower days", nextDay: "a better next day" };

/** A card's `claim`, and its `evidence` in one sentence. */
export function wordsFor({ kind, subject, mood, base, isClear }) {
  const own = `${averageText(mood.average)} on ${daysText(kind, subject, mood.days)}`;
  return {
    claim: claimFor(kind, subject, isClear),
    evidence: `${own}, ${baseText(kind, subject, base)}.`,
  };
}

function claimFor(kind, subject, isClear) {
  if (kind === "weekday") return `${subject.name} ${isClear ? "is" : "may be"} your best day`;
  const name = subject.kind === "tag" ? `“${subject.name}”` : subject.name;
  return `${name} ${isClear ? "goes" : "may go"} with ${OUTCOMES[kind] ?? "better days"}`;
}

function daysText(kind, subject, days) {
  if (kind === "weekday") return counted(days, subject.name);
  const [on, after] =
    subject.kind === "place" ? ["there", "after being there"] : ["with it", "after it"];
  return `${counted(days, "day")} ${kind === "nextDay" ? after : on}`;
}

function baseText(kind, subject, { average, days }) {
  if (subject.kind !== "habit") return `against ${averageText(average)} overall`;
  const without = kind === "nextDay" ? "after a day without" : "without";
  return `${averageText(average)} on ${withThousands(days)} ${without}`;
}
