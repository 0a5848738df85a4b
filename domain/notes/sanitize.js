import { FilterXSS } from "xss";

const ALLOWED_TAGS = "p div br h1 h2 h3 ul ol li b strong i em".split(" ");
const BARE_ALLOWED_TAG = new RegExp(`</?(?:${ALLOWED_TAGS.join("|")})>`, "g");
// Dropping one of these outright would run the words on either side together.
const OTHER_BLOCKS = /^(h[4-6]|blockquote|pre|section|article|t[dh]|d[dt])$/;
// As in "<3" and "a < b". The filter would take it for a tag, and drop the words after it.
const BRACKET_OF_NO_TAG = /<(?!\/?[a-z][a-z\d]*(?:[\s/][^<>]*)?>|!--[^<>]*-->)/gi;

const filter = new FilterXSS({
  allowList: Object.fromEntries(ALLOWED_TAGS.map((tag) => [tag, []])),
  stripIgnoreTagBody: ["script", "style"],
  onIgnoreTag(tag, _, { isClosing }) {
    if (!OTHER_BLOCKS.test(tag)) return "";
    return isClosing ? "</div>" : "<div>";
  },
});

/** Keeps the formatting that the editor offers, with no attributes: nothing can run or load. */
export function sanitizeNote(html) {
  // The filter walks letter by letter, and most notes have no bracket for it to judge.
  if (!/[<>]/.test(html.replace(BARE_ALLOWED_TAG, ""))) return html;
  return filter.process(html.replace(BRACKET_OF_NO_TAG, "&lt;"));
}
