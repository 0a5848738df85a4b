// The places that several screens lead to. On a double tap, `navigate` opens one and `push` two.
import { router } from "expo-router";
import { toDate } from "../domain/days";

export const openDay = (date) => router.navigate(`/day/${date}`);

/** With a `promptId`, the editor adds that prompt to the note. */
export const openEditor = (date, params) =>
  router.navigate({ pathname: "/entry/[date]", params: { date, ...params } });

/** Lists the days behind a figure. Takes Search's filters. */
export const openDays = (filters) => router.navigate({ pathname: "/search", params: filters });

/** Lists those days of the range that pass Search's `filters`. */
export const openDaysIn = ({ from, to }, filters) =>
  openDays({ ...filters, from: toDate(from), to: toDate(to) });

export const openHabit = (id) => router.navigate(`/habit/${id}`);

export const openEvents = () => router.navigate("/events");

export const openEvent = (id) => router.navigate(`/event/${id}`);

/** The form starts on `date`, or without one on today. */
export const openNewEvent = (date) => router.navigate({ pathname: "/event/new", params: { date } });
