import { View } from "react-native";
import { ratingText } from "../../constants/moods";
import { themedStyles } from "../../context/appearance";
import { useDateFormats, useToday } from "../../context/journal";
import { TARGET, radius, space } from "../../design";
import { dailiesText } from "../../domain/calendar/dayMarks";
import { toDay, weekdayOf } from "../../domain/days";
import { dotted } from "../../domain/text";
import { openDay } from "../../hooks/navigation";
import { EventLines } from "../events";
import { PhotoRow } from "../photos";
import { Text, Touchable } from "../ui";
import { DayTile } from "./DayTile";

const MOST_PHOTOS = 2;

/** A day's tile, and beside it the note's first line, its events by time and its photos. */
export function WeekRow({ date, marks, preview, isToday }) {
  const styles = useStyles();
  const day = toDay(date);
  const { rating, dailies, occurrences = [] } = marks ?? {};
  const { noteStart = "", photos = [] } = preview ?? {};
  const summary = dotted([rating && ratingText(rating), dailies && dailiesText(dailies)]);
  const isBlank = !summary && !noteStart && occurrences.length === 0;
  const blankText = date > useToday() ? "Nothing planned" : "Not rated";
  const caption = marks && isBlank ? blankText : summary;
  const photosWidth = Math.min(photos.length, MOST_PHOTOS) * (TARGET + space.sm) - space.sm;

  return (
    <View style={styles.row}>
      <DayTile
        day={day}
        marks={marks}
        isToday={isToday}
        caption={useDateFormats().weekday(weekdayOf(day), "short")}
        style={styles.tile}
      />
      <View style={styles.card}>
        <Touchable {...(isBlank && UNSPOKEN)} onPress={() => openDay(date)} style={styles.words}>
          {caption ? (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          ) : null}
          {noteStart ? <Text numberOfLines={1}>{noteStart.split("\n")[0]}</Text> : null}
          {occurrences.length > 0 && <EventLines occurrences={occurrences} day={day} />}
        </Touchable>
        {photos.length > 0 && (
          <PhotoRow
            photos={photos}
            most={MOST_PHOTOS}
            style={[styles.photos, { width: photosWidth }]}
          />
        )}
      </View>
    </View>
  );
}

// The tile already speaks for a blank day, and opens it.
const UNSPOKEN = { "aria-hidden": true, tabIndex: -1 };

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: 6 },
  tile: { minHeight: 68, width: 52 },
  card: { backgroundColor: colors.card, borderRadius: radius.md, flex: 1, flexDirection: "row" },
  words: {
    flex: 1,
    gap: 2,
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  photos: { alignSelf: "center", height: TARGET, marginRight: space.md },
}));
