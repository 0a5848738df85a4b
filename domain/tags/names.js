import { foldCase, foldForSearch, tidyName } from "../text";

/** The tag that goes by this name, in any case or Unicode spelling. */
export function tagNamed(tags, name) {
  const folded = foldCase(tidyName(name));
  return tags.find((tag) => foldCase(tag.name) === folded);
}

/** The tags with `text` anywhere in their names, whatever the accents. An exact match leads. */
export function tagsMatching(tags, text) {
  const folded = foldForSearch(tidyName(text));
  if (folded === "") return tags;
  const exact = tagNamed(tags, text);
  const others = tags.filter((tag) => tag !== exact && foldForSearch(tag.name).includes(folded));
  return exact ? [exact, ...others] : others;
}
