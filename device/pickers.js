// The system's own pickers, drawn in place: a native dialog would show above the lock screen.
import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import dayjs from "dayjs";
import { useState } from "react";
import { Platform } from "react-native";
import { instantAt, wallClockAt } from "../domain/zones";
import { clock } from "./clock";
import { locale } from "./locale";

const noonOf = (date) => dayjs(`${date}T12:00`).toDate();

/** `value`, `earliest` and `latest` are dates. */
export function DatePicker({ value, earliest, latest, theme, onChange }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      presentation="inline"
      value={noonOf(value)}
      minimumDate={dayjs(earliest).startOf("day").toDate()}
      maximumDate={dayjs(latest).endOf("day").toDate()}
      themeVariant={theme.scheme}
      accentColor={theme.colors.systemAccent}
      onValueChange={(_, picked) => onChange(dayjs(picked).format("YYYY-MM-DD"))}
    />
  );
}

/** `value` is "HH:mm". */
export function TimePicker({ value, theme, onChange }) {
  // Android's dial keeps its own time, and a new value would throw it from minutes back to hours.
  const [firstValue] = useState(value);
  const isDial = Platform.OS === "android";
  // The picker is in the system's zone, which after a flight Hermes may not be.
  const timeZone = clock.timeZone();
  return (
    <DateTimePicker
      mode="time"
      display={isDial ? "default" : "spinner"}
      presentation="inline"
      value={instantAt({ date: "2025-01-15", time: isDial ? firstValue : value }, timeZone)}
      is24Hour={locale.read().uses24HourClock ?? undefined}
      themeVariant={theme.scheme}
      accentColor={theme.colors.systemAccent}
      onValueChange={(_, picked) => onChange(wallClockAt(picked, timeZone).time)}
    />
  );
}
