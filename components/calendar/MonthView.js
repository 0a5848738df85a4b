import { memo } from "react";
import { View } from "react-native";
import { moodOf, spokenRating } from "../../constants/moods";
import { themedStyles } from "../../context/appearance";
import { useDateFormats, useToday } from "../../context/journal";
import { font, radius } from "../../design";
import { partsOf, toDate, toDay } from "../../domain/days";
import { openDay } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { ratingsQuery } from "../../storage/entries";
import { MonthGrid, Text, Touchable } from "../ui";

export function MonthView({ month }) {
  const today = toDay(useToday());
  const ratings = useLiveQuery(ratingsQuery(month));
  return (
    <MonthGrid
      month={month}
      renderDay={(day) => (
        <MonthCell day={day} rating={ratings?.get(day)} isToday={day === today} />
      )}
    />
  );
}

const MonthCell = memo(function MonthCell({ day, rating, isToday }) {
  const styles = useStyles();
  const mood = rating && moodOf(rating);
  return (
    <Touchable
      label={`${useDateFormats().long(day)}, ${isToday ? "today, " : ""}${spokenRating(rating)}`}
      onPress={() => openDay(toDate(day))}
      style={[styles.cell, mood && { backgroundColor: mood.color }]}
    >
      {isToday && <View style={styles.ring} />}
      <Text
        variant="label"
        tone="muted"
        maxFontSizeMultiplier={1.5}
        style={[styles.number, mood && { color: mood.ink }]}
      >
        {partsOf(day).dayOfMonth}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  cell: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderRadius: radius.md,
    minHeight: 54,
    paddingTop: 8,
  },
  ring: {
    borderColor: colors.text,
    borderRadius: radius.md + 3,
    borderWidth: 2,
    inset: -3,
    position: "absolute",
  },
  number: { fontFamily: font.semibold, fontSize: 14 },
}));
