import { foldCase, foundByName, tidyName } from "../text";

/** The tag that goes by this name, in any case or Unicode spelling. */
export function tagNamed(tags, name) {
  const folded = foldCase(tidyName(name));
  return tags.find((tag) => foldCase(tag.name) === folded);
}

/** The tags with `text` anywhere in their names, whatever the accents. An exact match leads. */
export function tagsMatching(tags, text) {
  if (tidyName(text) === "") return tags;
  const exact = tagNamed(tags, text);
  const others = foundByName(tags, text, ({ name }) => name).filter((tag) => tag !== exact);
  return exact ? [exact, ...others] : others;
}
