// Matches are found in folded text, which need not be as long as the note: "ß" folds to "ss", and
// a loose accent to nothing. So a place in one is found in the other letter by letter.
import { remembering } from "../remembering";
import { foldForSearch } from "../text";

const LEAD = 28;
const LENGTH = 200;

/** The stretch of a note around its first match, as `[{ text, isMatch }]`. `words` are folded. */
export function snippetOf(noteText, words) {
  const text = asOneLine(noteText.normalize("NFC"));
  const folded = foldForSearch(text);
  const places = words.map((word) => folded.indexOf(word)).filter((place) => place >= 0);
  const match = places.length > 0 ? placeIn(text, Math.min(...places)) : 0;

  const lead = leadOf(text.slice(0, match));
  const rest = [...text.slice(match, match + 2 * LENGTH)].slice(0, LENGTH).join("");
  return partsOf(`${lead}${rest}${match + rest.length < text.length ? "…" : ""}`, words);
}

/** A heading or a bullet has no full stop to part it from the next line, and so gets a dot. */
const asOneLine = (text) => text.replace(/([.!?:;,…。])\n/g, "$1 ").replaceAll("\n", " · ");

/** The last few words before a match: few enough that it shows in the first lines of a card. */
function leadOf(before) {
  const lead = [...before.slice(-2 * LEAD)].slice(-LEAD).join("");
  return lead === before ? lead : `…${lead.slice(lead.indexOf(" ") + 1)}`;
}

function placeIn(text, foldedPlace) {
  let place = 0;
  let passed = 0;
  for (const letter of text) {
    passed += foldedLengthOf(letter);
    if (passed > foldedPlace) break;
    place += letter.length;
  }
  return place;
}

function partsOf(text, words) {
  const matched = matchedPlacesOf(foldForSearch(text), words);
  const parts = [];
  let passed = 0;
  for (const letter of text) {
    const length = foldedLengthOf(letter);
    const isMatch = Boolean(matched[passed] || matched[passed + length - 1]);
    const last = parts.at(-1);
    if (last && (length === 0 || last.isMatch === isMatch)) last.text += letter;
    else parts.push({ text: letter, isMatch });
    passed += length;
  }
  return parts;
}

function matchedPlacesOf(folded, words) {
  const matched = new Uint8Array(folded.length);
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      matched.fill(1, at, at + word.length);
    }
  }
  return matched;
}

const foldedLengthOf = remembering((letter) => foldForSearch(letter).length);
