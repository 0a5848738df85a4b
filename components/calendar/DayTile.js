import { View } from "react-native";
import { moodOf } from "../../constants/moods";
import { themedStyles, useAppearance } from "../../context/appearance";
import { useDateFormats } from "../../context/journal";
import { font, radius } from "../../design";
import { spokenMarks } from "../../domain/calendar/dayMarks";
import { partsOf, toDate } from "../../domain/days";
import { openDay } from "../../hooks/navigation";
import { Text, Touchable } from "../ui";
import { DailiesBar, EventDot, PhotoDot } from "./marks";

/** A day in its mood's colour, under an optional `caption`. It is blank until it has `marks`. */
export function DayTile({ day, marks, isToday, caption, style }) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const { rating, photoCount, occurrences, dailies } = marks ?? {};
  const { color, ink } = rating ? moodOf(rating) : { color: colors.card, ink: colors.second };
  const spoken = [useDateFormats().long(day), isToday && "today", marks && spokenMarks(marks)];

  return (
    <Touchable
      label={spoken.filter(Boolean).join(", ")}
      onPress={() => openDay(toDate(day))}
      style={[styles.tile, { backgroundColor: color }, style]}
    >
      {isToday && <View style={styles.ring} />}
      {caption && (
        <Text variant="tab" maxFontSizeMultiplier={1.5} style={{ color: ink }}>
          {caption}
        </Text>
      )}
      <Text variant="label" maxFontSizeMultiplier={1.5} style={[styles.number, { color: ink }]}>
        {partsOf(day).dayOfMonth}
      </Text>
      <View style={styles.dots}>
        {photoCount > 0 && <PhotoDot ink={ink} />}
        {occurrences?.length > 0 && <EventDot ink={ink} />}
      </View>
      {dailies?.total > 0 && <DailiesBar ink={ink} share={dailies.completed / dailies.total} />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: { alignItems: "center", borderRadius: radius.md, minHeight: 54, paddingVertical: 8 },
  ring: {
    borderColor: colors.text,
    borderRadius: radius.md + 3,
    borderWidth: 2,
    inset: -3,
    position: "absolute",
  },
  number: { fontFamily: font.semibold, fontSize: 14 },
  dots: { flexDirection: "row", gap: 3, height: 6, marginBottom: 5, marginTop: 2 },
}));
