import { PROMPTS } from "../../constants/prompts";
import { toDay } from "../days";
import { escapeText, hasWords, textOfNote } from "./text";

// Steps that share no factor with the list's length meet every prompt before any comes again.
// They are long enough to change kind nearly every time.
const DAY_STEP = 29;
const SHUFFLE_STEP = 47;

export const promptWithId = (promptId) => PROMPTS.find(({ id }) => id === promptId);

/** The date's own prompt, or the one that comes up after so many `shuffles`. */
export const promptOfDay = (date, shuffles = 0) =>
  PROMPTS.at((toDay(date) * DAY_STEP + shuffles * SHUFFLE_STEP) % PROMPTS.length);

/** The note with the prompt as its last heading, and a line to answer on. It is never added twice. */
export function withPrompt(html, { kind, text }) {
  if (textOfNote(html).split("\n").includes(text)) return html;
  const answer = kind === "bullet" ? "<ul><li><br></li></ul>" : "<div><br></div>";
  return `${hasWords(html) ? html : ""}<h2>${escapeText(text)}</h2>${answer}`;
}
