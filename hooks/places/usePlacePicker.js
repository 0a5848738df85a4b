import { useRef, useState } from "react";
import { addPlace, choosePlace, locate } from "../../actions/places";
import { useJournal } from "../../context/journal";
import { placeAt, placesMatching, placesNear, twinOf } from "../../domain/places/place";
import { namingSchema } from "../../domain/places/schema";
import { problemWith } from "../../domain/refusal";
import { tidyName } from "../../domain/text";
import { placeUsesQuery } from "../../storage/locations";
import { useLiveQuery } from "../useLiveQuery";
import { usePerform } from "../usePerform";

/** Choosing a day's place. What is typed searches the saved places, or names a fix. */
export function usePlacePicker(date, onClose) {
  const journal = useJournal();
  const perform = usePerform();
  const places = useLiveQuery(placeUsesQuery) ?? [];
  const nameBox = useRef(null);
  const [text, setText] = useState("");
  const [{ isLocating, fix, trouble }, setLocating] = useState({});

  const name = tidyName(text);
  const draft = placeAt(fix, name);
  const error = name ? problemWith(namingSchema, draft) : undefined;
  const offered = fix ? placesNear(fix, places) : placesMatching(places, name);
  const twin = name && twinOf(draft, places);

  function choose(locationId) {
    onClose();
    perform(choosePlace, date, locationId);
  }

  const add = async () => (await perform(addPlace, date, { name, fix })).ok && onClose();

  return {
    nameBox,
    name,
    error,
    offered,
    isLocating,
    fix,
    trouble,
    canAdd: Boolean(fix || (name && !twin)),
    setText,
    choose,
    add,
    submit: () => !error && (fix || name) && add(),
    async findMe() {
      setLocating({ isLocating: true });
      const outcome = await locate(journal);
      setLocating(outcome);
      if (outcome.trouble) nameBox.current?.focus();
    },
    forgetFix: () => setLocating({}),
    /** Closing keeps a fix or a new name. Part of a saved place's name was only a search. */
    finish() {
      if (fix && !name && offered.length > 0) return choose(offered[0].id);
      onClose();
      if (fix || twin || (name && offered.length === 0)) perform(addPlace, date, { name, fix });
    },
  };
}
