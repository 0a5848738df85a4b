// Moves with tags and places. There are few names, so that renaming often meets another.
import { addPlace, choosePlace, erasePlace, renamePlace } from "../../actions/places";
import { eraseTag, mergeTags, reviseTag, tagDay, tagDayByName } from "../../actions/tags";
import { edit, entryOn } from "./model";

const TAGS = ["work", "été", "friends", "дом", "50%", "ill"];
const PLACES = ["Home", "Office", "Café Olé", "Porto"];

const joined = (names, name) => [...new Set([...names, name])].sort();

/** With a `to` of null, the name is just taken out. */
const renamed = (names, from, to) =>
  [...new Set(names.map((name) => (name === from ? to : name)))].filter(Boolean).sort();

export function typeTag({ journal, model, chance, day, date }) {
  const name = chance.oneOf(TAGS);
  const typed = model.tags.includes(name) ? ` ${name.toUpperCase()}` : name;
  return {
    act: () => tagDayByName(journal, date, typed),
    expected() {
      model.tags = joined(model.tags, name);
      edit(model, day, { tags: joined(entryOn(model, day).tags, name) });
    },
  };
}

export function toggleTag({ journal, model, screens, chance, day, date }) {
  const tag = chance.oneOf(screens.values().tags);
  if (!tag) return;
  const { tags } = entryOn(model, day);
  const isOn = !tags.includes(tag.name);
  return {
    act: () => tagDay(journal, date, tag.id, isOn),
    expected: () =>
      edit(model, day, { tags: isOn ? joined(tags, tag.name) : renamed(tags, tag.name, null) }),
  };
}

export function manageTag({ journal, model, screens, chance }) {
  const { tags } = screens.values();
  const tag = chance.oneOf(tags);
  if (!tag) return;
  const name = chance.oneOf([...TAGS, null, null]);
  const namesake = tags.find((other) => other.name === name);
  return {
    act() {
      if (name === null) return eraseTag(journal, tag.id);
      if (namesake) return mergeTags(journal, tag.id, namesake.id);
      return reviseTag(journal, tag.id, { ...tag, name });
    },
    expected() {
      for (const holder of [model, ...Object.values(model.entries)]) {
        holder.tags = renamed(holder.tags, tag.name, name);
      }
    },
  };
}

export function setPlace({ journal, model, chance, day, date }) {
  const name = chance.oneOf([...PLACES, null]);
  return {
    act: () => (name ? addPlace(journal, date, { name }) : choosePlace(journal, date, null)),
    expected() {
      if (name) model.places = joined(model.places, name);
      edit(model, day, { place: name });
    },
  };
}

export function managePlace({ journal, model, screens, chance }) {
  const place = chance.oneOf(screens.values().locations);
  if (!place) return;
  const name = chance.oneOf([...PLACES, null]);
  return {
    act: () => (name ? renamePlace(journal, place, name) : erasePlace(journal, place.id)),
    expected() {
      model.places = renamed(model.places, place.name, name);
      for (const entry of Object.values(model.entries)) {
        if (entry.place === place.name) entry.place = name;
      }
    },
  };
}
