import { blocksOfNote } from "../../notes/blocks";

const LEADS = { paragraph: "", heading: "### ", bullet: "- " };

/** Text that a Markdown viewer shows as it was typed, with no link, picture or markup of its own. */
export const literal = (text) => text.replace(/[\\`*_[\]<~|]|&(?=#?\w+;)/g, "\\$&");

/** A line that starts no list, quote or heading. */
export const plainLine = (line) =>
  line.replace(/^[#>+=-]/, "\\$&").replace(/^(\d+)([.)])(?=\s|$)/, "$1\\$2");

export function markdownOfNote(html) {
  const blocks = blocksOfNote(html).filter(({ runs }) => runs.length > 0);
  return blocks
    .map(({ kind, runs }, index) => {
      const continuesList = kind === "bullet" && blocks[index - 1]?.kind === "bullet";
      return (continuesList ? "" : "\n") + LEADS[kind] + plainLine(runs.map(styled).join(""));
    })
    .join("\n")
    .trim();
}

/** Markdown's stars must touch their words, so the spaces around a run stay outside them. */
function styled({ text, bold, italic }) {
  const stars = "*".repeat(2 * bold + italic);
  return literal(text).replace(/\S(?:[^]*\S)?/, (words) => stars + words + stars);
}
