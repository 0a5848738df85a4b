import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useToday } from "../../context/journal";
import { isDate } from "../../domain/days";
import { entryQuery } from "../../storage/entries";
import { useLiveQuery } from "../useLiveQuery";

/**
 * The entry that the route names; undefined while it is read. Null for a date that does not exist,
 * or that has not come yet and holds nothing.
 */
export function useEditedEntry() {
  const { date } = useLocalSearchParams();
  const [openedOn] = useState(useToday());
  const entry = useLiveQuery(entryQuery(isDate(date) ? date : openedOn));
  return !isDate(date) || (date > openedOn && entry?.id === null) ? null : entry;
}
