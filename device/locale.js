import { getCalendars, getLocales } from "expo-localization";

const MONDAY = 1;

export const locale = {
  read() {
    const { firstWeekday, uses24hourClock } = getCalendars()[0];
    return {
      languageTag: getLocales()[0].languageTag,
      uses24HourClock: uses24hourClock,
      // The system counts Sunday as 1.
      weekStart: firstWeekday ? firstWeekday - 1 : MONDAY,
    };
  },
};
