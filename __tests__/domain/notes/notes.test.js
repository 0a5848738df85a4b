import * as fc from "fast-check";
import { blocksOfNote } from "../../../domain/notes/blocks";
import { sanitizeNote } from "../../../domain/notes/sanitize";
import { hasWords, noteFromText, textOfNote } from "../../../domain/notes/text";

const SEEDED = { seed: 4, numRuns: 1000 };
const SCRAPS = [
  ..."< > </ /> <!-- --> <p> </p> <b> </b> <br> <li> <td> <script> </script> <img <a".split(" "),
  ...` onerror= src= " ' = & &lt; &nbsp; p x 3 é`.split(" "),
  " ",
  "\n",
];
const scraps = fc.array(fc.constantFrom(...SCRAPS), { maxLength: 30, size: "max" });
const anyMarkup = scraps.map((parts) => parts.join(""));

test.each([
  ['<p onclick="go()" style="color:red">Hi</p>', "<p>Hi</p>"],
  ['<img src="x" onerror="go()">Hi', "Hi"],
  ["<script>go()</script><style>p{}</style>Hi", "Hi"],
  ['<a href="javascript:go()">Hi</a><iframe src="x"></iframe>', "Hi"],
  ["<svg/onload=go()>Hi<!-- aside -->", "Hi"],
  ["<blockquote>One</blockquote><h5>Two</h5>", "<div>One</div><div>Two</div>"],
])("%s is kept as %s", (html, kept) => {
  expect(sanitizeNote(html)).toBe(kept);
});

test.each(["I <3 you", "a < b", "a < b and c > d", "x<y", "<sam@example.org> wrote", "so <!-- on"])(
  "%p stays text",
  (text) => {
    expect(textOfNote(sanitizeNote(text))).toBe(text);
    expect(textOfNote(sanitizeNote(`<p>${text}</p>`))).toBe(text);
  },
);

test("whatever goes in, only bare allowed tags come out, and a second pass changes nothing", () => {
  const holds = (html) => {
    const kept = sanitizeNote(html);
    expect(kept.replace(/<\/?(p|div|br|li|b)( \/)?>/g, "")).not.toMatch(/[<>]/);
    expect(sanitizeNote(kept)).toBe(kept);
    expect(hasWords(kept)).toBe(textOfNote(kept) !== "");
  };
  fc.assert(fc.property(anyMarkup, holds), SEEDED);
});

test("plain text comes back from a note as it went in", () => {
  const holds = (text) => {
    const lines = text.split("\n").map((line) => line.trim());
    expect(textOfNote(sanitizeNote(noteFromText(text)))).toBe(lines.filter(Boolean).join("\n"));
  };
  fc.assert(fc.property(anyMarkup, holds), SEEDED);
});

test("a note is read as headings, paragraphs, empty lines and bullets", () => {
  const run = (text, formats) => ({ text, bold: false, italic: false, ...formats });
  const html =
    "<div><br></div><h2>Day</h2>Tea &amp;&nbsp;<b>to<i>ast</i></b> <div><br></div>" +
    "<div><ul><li>One<br></li><li>Two</li></ul><div><br></div></div>";

  expect(blocksOfNote(html)).toEqual([
    { kind: "heading", runs: [run("Day")] },
    {
      kind: "paragraph",
      runs: [run("Tea & "), run("to", { bold: true }), run("ast", { bold: true, italic: true })],
    },
    { kind: "paragraph", runs: [] },
    { kind: "bullet", runs: [run("One")] },
    { kind: "bullet", runs: [run("Two")] },
  ]);
});

test("formats nested without end are refused", () => {
  expect(() => textOfNote(`${"<b>".repeat(100_000)}x`)).toThrow("formatting is damaged");
});
