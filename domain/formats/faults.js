// Refusals that say which record of a file is wrong, and how.
import { Refusal } from "../refusal";
import { shortened, withThousands } from "../text";
import { RECORD_NAMES } from "./exportSchema";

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
