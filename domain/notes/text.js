import { Parser } from "htmlparser2";

const INLINE_TAGS = new Set(["b", "strong", "i", "em"]);

/** A note's words without its markup, a line for each block. */
export function textOfNote(html) {
  let text = "";
  const breakLine = (tag) => {
    if (!INLINE_TAGS.has(tag)) text += "\n";
  };
  const addWords = (words) => {
    text += words;
  };
  new Parser({ onopentagname: breakLine, onclosetag: breakLine, ontext: addWords }).end(html);
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)
    .join("\n");
}
