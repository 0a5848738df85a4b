/** In code points, so an emoji counts once. */
export const lengthOf = (text) => [...text].length;

export const asUtf8 = (text) => new TextEncoder().encode(text);

/** A name as it is stored: one line, trimmed, in one Unicode spelling. */
export const tidyName = (name) =>
  name
    .normalize("NFC")
    .replace(/[\s\x00-\x1f]+/g, " ")
    .trim();

/** The same for names that differ only in case. Going through capitals joins ß with ss. */
export const foldCase = (text) =>
  text.toLowerCase().toUpperCase().toLowerCase().replaceAll("ς", "σ").normalize("NFC");

const ACCENTS = /[\u0300-\u036f]/g;
// Letters whose stroke is no separate accent, and the quotes that phone keyboards curl.
const PLAIN_FORMS = { ø: "o", ł: "l", đ: "d", ħ: "h", "‘": "'", "’": "'", "“": '"', "”": '"' };
const ORNATE_FORMS = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

/** The same for texts that differ only in case or accents: "Café" becomes "cafe". */
export const foldForSearch = (text) =>
  foldCase(text)
    .normalize("NFD")
    .replace(ACCENTS, "")
    .normalize("NFC")
    .replace(ORNATE_FORMS, (letter) => PLAIN_FORMS[letter])
    .replace(/\s/g, " ");

/** The items with `text` anywhere in their names, whatever the case or accents. */
export function foundByName(items, text, nameOf) {
  const wanted = foldForSearch(tidyName(text));
  return items.filter((item) => foldForSearch(nameOf(item)).includes(wanted));
}

/** "1 day", "1,200 days", "2 entries". */
export const counted = (count, one, many = `${one}s`) =>
  `${withThousands(count)} ${count === 1 ? one : many}`;

export const withThousands = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

const LONGEST_QUOTE = 40;

/** For quoting text of any length inside a sentence. */
export const shortened = (text) =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;

/** "Row 2, Row 5, Row 9 and 14 more". */
export function firstFew(names, most = 3) {
  const named = names.slice(0, most).join(", ");
  return names.length > most ? `${named} and ${withThousands(names.length - most)} more` : named;
}

/** "Porto · 2 of 3 Dailies", leaving out the parts that are empty. */
export const dotted = (parts) => parts.filter(Boolean).join(" · ");

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);
