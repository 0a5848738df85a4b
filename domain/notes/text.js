import { escapeHtml } from "xss";
import { blocksOfNote } from "./blocks";
import { sanitizeNote } from "./sanitize";

/** A note's words without its markup, a line for each block. */
export const textOfNote = (html) =>
  blocksOfNote(html)
    .map(({ runs }) => runs.map(({ text }) => text).join(""))
    .filter(Boolean)
    .join("\n");

/** Whether there is more than empty lines. It stops at the first letter, so ask on every key. */
export const hasWords = (html) => /(?:^|>)(?:\s|&nbsp;)*(?!&nbsp;)[^\s<]/.test(html);

/** What is kept of an editor's page. */
export const noteToStore = (html) => (hasWords(html) ? sanitizeNote(html) : "");

/** Text as it is spelt inside a note, where none of it can pass for markup. */
export const escapeText = (text) => escapeHtml(text.replaceAll("&", "&amp;"));

/** Plain text as a note, with a paragraph for each line. */
export function noteFromText(text) {
  if (text.trim() === "") return "";
  return text
    .trim()
    .split(/\r\n?|\n/)
    .map((line) => `<p>${escapeText(line.trim()) || "<br>"}</p>`)
    .join("");
}
