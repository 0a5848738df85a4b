// What Daylio's CSV and its backup share.
import { escapeText, hasWords, noteFromText } from "../../notes/text";

/** Daylio's own moods, worst first. */
export const BUILT_IN_MOODS = {
  english: ["awful", "bad", "meh", "good", "rad"],
  french: ["horrible", "mauvais", "mouais", "bien", "super"],
  italian: ["malissimo", "male", "così così", "bene", "alla grande"],
};

// Older notes are plain text, in which "<sigh>" is a word and must not be dropped as markup.
const TYPED_BRACKET =
  /<(?!\/?(?:br|[abipsu]|em|strong|strike|span|font|div|[ou]l|li|h[1-6]|blockquote)(?: [\w-]+=[^<>]*| ?\/)?>)/gi;
// And "salt&nothing" holds no "&not", which HTML would read as a sign.
const TYPED_AMPERSAND = /&(?!#?\w+;)/g;

/** `scales` are lines such as "Sleep: 7:30", for which an entry has no field of its own. */
export function daylioNote({ title, note, scales }) {
  const body = note
    .replace(TYPED_AMPERSAND, "&amp;")
    .replace(TYPED_BRACKET, "&lt;")
    .replace(/\r\n?|\n/g, "<br>");
  return [
    title ? `<h2>${escapeText(title)}</h2>` : "",
    hasWords(body) ? `<div>${body}</div>` : "",
    noteFromText(scales.join("\n")),
  ].join("");
}
