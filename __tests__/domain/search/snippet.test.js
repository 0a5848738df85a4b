import * as fc from "fast-check";
import { wordsOf } from "../../../domain/search/filters";
import { snippetOf } from "../../../domain/search/snippet";

const marked = (note, typed) =>
  snippetOf(note, wordsOf(typed))
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join("");

test.each([
  ["At the Café Été", "cafe", "At the [Café] Été"],
  ["Rain, then more rain", "rain", "[Rain], then more [rain]"],
  ["Soup\nEarly night", "night soup", "[Soup] · Early [night]"],
  ["Große Straße hier", "strasse", "Große [Straße] hier"],
  ["Fuß", "fus", "[Fuß]"],
  ["Молоко\u0301 тут", "молоко", "[Молоко\u0301] тут"],
  ["🎉🎉 a party 🎂", "🎂", "🎉🎉 a party [🎂]"],
  ["今日は東京で寿司", "東京", "今日は[東京]で寿司"],
  ["a.b (c) a+b", "a+b", "a.b (c) [a+b]"],
])("%j searched for %j is marked %j", (note, typed, expected) => {
  expect(marked(note, typed)).toBe(expected);
});

test("a match deep in a long note comes with a few whole words before it", () => {
  const snippet = marked(`${"Straße ".repeat(14_000)}heron ${"after ".repeat(100)}`, "heron");
  expect(snippet).toMatch(/^…Straße Straße Straße \[heron\] after .{150,200}…$/);
});

test("whatever surrounds a word, that word alone is marked and no emoji is cut", () => {
  const unit = fc.constantFrom(..."aßÉİﬁς東한🎉 \n", "e\u0301", "к\u0301", "か\u3099");
  const filler = fc.string({ unit, maxLength: 300, size: "max" });
  fc.assert(
    fc.property(filler, filler, (before, after) => {
      const snippet = marked(`${before}Zoë${after}`, "zoe");
      expect(snippet.match(/\[.*\]/)[0]).toBe("[Zoë]");
      expect(snippet.isWellFormed()).toBe(true);
    }),
    { seed: 4 },
  );
});
