// Refusals that say which record of a file is wrong, and how.
import { Refusal } from "../refusal";
import { withThousands } from "../text";
import { RECORD_NAMES } from "./exportSchema";

const LONGEST_QUOTE = 40;
const MOST_NAMED = 3;

export const shortened = (text) =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;

/** "Row 2, Row 5, Row 9 and 14 more". */
export function firstFew(names) {
  const named = names.slice(0, MOST_NAMED).join(", ");
  return names.length > MOST_NAMED
    ? `${named} and ${withThousands(names.length - MOST_NAMED)} more`
    : named;
}

/** "Entry 3 (2025-03-05)", "Habit 1 (Walk)". */
export function recordLabel(list, index, record) {
  const name = record?.date ?? record?.entryDate ?? record?.name ?? record?.title;
  const label = `${RECORD_NAMES[list]} ${withThousands(index + 1)}`;
  return name && typeof name === "string" ? `${label} (${shortened(name)})` : label;
}

export const faultIn = (label, fault, hint = "") =>
  new Refusal(`This file has a mistake in it. ${label} ${fault}. ${hint}`.trim());

export function wrongFieldIn(label, record, path, hint) {
  if (path.length === 0) return faultIn(label, "cannot be read", hint);
  const value = path.reduce((outer, key) => outer?.[key], record);
  const field = path.findLast((key) => typeof key === "string");
  if (value === undefined) return faultIn(label, `has no “${field}”`);
  return faultIn(label, `gives “${field}” as ${shortened(JSON.stringify(value))}`, hint);
}
