import { useDateFormats, useSetting } from "../context/journal";

/** What the rules need to put weekdays and times into words. */
export const useCalendarWords = () => ({
  formats: useDateFormats(),
  weekStart: useSetting("weekStart"),
});
