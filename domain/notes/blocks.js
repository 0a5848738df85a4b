import { Parser } from "htmlparser2";
import { Refusal } from "../refusal";
import { DEEPEST_NESTING } from "./limits";

const INLINE_FORMATS = new Map([
  ["b", "bold"],
  ["strong", "bold"],
  ["i", "italic"],
  ["em", "italic"],
]);
const PLAIN = { kind: "paragraph", bold: false, italic: false };

/**
 * A sanitised note as its lines: `{ kind, runs: [{ text, bold, italic }] }`, where `kind` is
 * "paragraph", "heading" or "bullet". An empty line between two others has no runs.
 */
export function blocksOfNote(html) {
  const blocks = [];
  const scopes = [PLAIN];
  let runs = [];

  function endLine(tag) {
    const words = trimmed(runs);
    if (words.length > 0) blocks.push({ kind: scopes.at(-1).kind, runs: words });
    else if (tag === "br" && blocks.length > 0) blocks.push({ kind: "paragraph", runs: [] });
    runs = [];
  }

  new Parser({
    onopentagname(tag) {
      if (scopes.length > DEEPEST_NESTING) throw new Refusal("A note’s formatting is damaged.");
      if (!INLINE_FORMATS.has(tag)) endLine(tag);
      scopes.push(scopeInside(tag, scopes.at(-1)));
    },
    onclosetag(tag) {
      if (!INLINE_FORMATS.has(tag)) endLine();
      scopes.pop();
    },
    ontext(text) {
      const { bold, italic } = scopes.at(-1);
      const last = runs.at(-1);
      if (last?.bold === bold && last.italic === italic) last.text += text;
      else runs.push({ text, bold, italic });
    },
  }).end(html);
  endLine();

  return blocks.slice(0, blocks.findLastIndex((block) => block.runs.length > 0) + 1);
}

function scopeInside(tag, outer) {
  if (INLINE_FORMATS.has(tag)) return { ...outer, [INLINE_FORMATS.get(tag)]: true };
  if (tag === "li") return { ...outer, kind: "bullet" };
  return /^h\d$/.test(tag) ? { ...outer, kind: "heading" } : outer;
}

/** With no space at either end of the line. The editor's unbreakable spaces become plain ones. */
function trimmed(runs) {
  const isWritten = ({ text }) => /\S/.test(text);
  const first = runs.findIndex(isWritten);
  if (first === -1) return [];
  const kept = runs
    .slice(first, runs.findLastIndex(isWritten) + 1)
    .map((run) => ({ ...run, text: run.text.replace(/[\n\r\u00a0]/g, " ") }));
  kept[0].text = kept[0].text.trimStart();
  kept.at(-1).text = kept.at(-1).text.trimEnd();
  return kept;
}
