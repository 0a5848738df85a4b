import { FilterXSS } from "xss";

const ALLOWED_TAGS = "p div br h1 h2 h3 ul ol li b strong i em".split(" ");

const filter = new FilterXSS({
  allowList: Object.fromEntries(ALLOWED_TAGS.map((tag) => [tag, []])),
  stripIgnoreTag: true,
  stripIgnoreTagBody: ["script", "style"],
});

/** Keeps the formatting that the editor offers, with no attributes: nothing can run or load. */
export const sanitizeNote = (html) => filter.process(html);
