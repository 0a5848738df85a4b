// Another app's file may hold anything in any field. These give the kind of value that is wanted.
import { foldCase, tidyName } from "../../text";

export const asList = (value) => [value ?? []].flat();

export const asRecords = (value) => asList(value).filter((one) => one && typeof one === "object");

export const asText = (value) =>
  typeof value === "string" || typeof value === "number" ? String(value).trim() : "";

/** NaN for what is no number. A decimal comma is read as a point. */
export const asNumber = (value) => Number(asText(value).replace(",", ".") || NaN);

export const indexById = (records, field = "id") =>
  new Map(asRecords(records).map((record) => [asText(record[field]), record]));

/** A word that an app wrote, however it has been retyped since: " Very_Good." is "very good". */
export const asKeyword = (value) =>
  foldCase(tidyName(asText(value).normalize("NFKC").replaceAll("_", " "))).replace(/\b\.$/, "");
