// What tells one record of a list from another.
import { foldCase } from "../text";

export const idOf = ({ id }) => id;

export const dateOf = ({ date }) => date;

export const habitDayOf = ({ habitId, date }) => `${habitId} ${date}`;

export const foldedNameOf = ({ name }) => foldCase(name);
