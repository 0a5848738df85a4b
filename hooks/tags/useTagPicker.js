import { useEffect, useEffectEvent, useState } from "react";
import { tagDay, tagDayByName } from "../../actions/tags";
import { problemWith } from "../../domain/refusal";
import { tagNamed, tagsMatching } from "../../domain/tags/names";
import { tagSchema } from "../../domain/tags/schema";
import { tidyName } from "../../domain/text";
import { usePerform } from "../usePerform";

const MOST_OFFERED = 60;

export function useTagPicker({ date, tagIds }, tags) {
  const perform = usePerform();
  const [text, setText] = useState("");
  // As they were on opening, so that no chip moves from under a finger. New tags come first.
  const [opening] = useState(() => ({
    ranks: new Map([...tags].sort((a, b) => b.uses - a.uses).map(({ id }, rank) => [id, rank])),
    tagIds,
  }));
  const rankOf = ({ id }) => opening.ranks.get(id) ?? -1;
  const matches = tagsMatching(
    [...tags].sort((a, b) => rankOf(a) - rankOf(b)),
    text,
  );
  const offered = matches.filter(
    ({ id }, index) => index < MOST_OFFERED || tagIds.includes(id) || opening.tagIds.includes(id),
  );
  const name = tidyName(text);
  const error = name === "" ? undefined : problemWith(tagSchema.shape.name, name);
  const namesake = tagNamed(tags, name);

  async function addTyped() {
    if (name === "" || error) return;
    setText("");
    const { ok } = await perform(tagDayByName, date, name);
    if (!ok) setText((next) => next || text);
  }

  // Closing keeps a name that was typed. Part of another tag's name was only a search.
  const leave = useEffectEvent(() => (namesake || matches.length === 0) && addTyped());
  useEffect(() => () => void leave(), []);

  return {
    text,
    setText,
    error,
    offered,
    hiddenCount: matches.length - offered.length,
    newName: name !== "" && !error && !namesake ? name : null,
    toggle(id) {
      if (id === namesake?.id) setText("");
      perform(tagDay, date, id, !tagIds.includes(id));
    },
    addTyped,
  };
}
