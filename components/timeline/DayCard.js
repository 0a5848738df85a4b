import Bookmark from "lucide-react-native/icons/bookmark";
import { StyleSheet, View } from "react-native";
import { useDateFormats, useToday } from "../../context/journal";
import { space } from "../../design";
import { toDay } from "../../domain/days";
import { placeName } from "../../domain/places/place";
import { dotted } from "../../domain/text";
import { openDay } from "../../hooks/navigation";
import { EventLines } from "../events";
import { MoodBadge } from "../mood";
import { PhotoRow } from "../photos";
import { Card, Icon, Text, Touchable } from "../ui";

/**
 * A day in a list, from its `preview`; a day with no entry needs only the `date`. A `snippet` is
 * drawn in place of the note's start, and `aside` stands beside the place.
 */
export function DayCard({ preview, snippet, occurrences = [], aside }) {
  const { date, rating, bookmarked, noteStart, location, tagNames = [], photos = [] } = preview;
  const title = useDateFormats().nearby(date, useToday(), "long");
  const detail = dotted([location && placeName(location), aside]);
  const words = snippet || noteStart;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openDay(date)} style={styles.day}>
        <View style={styles.head}>
          <View style={styles.named}>
            <View style={styles.titles}>
              <Text variant="card">{title}</Text>
              {detail ? (
                <Text variant="caption" tone="muted" numberOfLines={2}>
                  {detail}
                </Text>
              ) : null}
            </View>
            <MoodBadge rating={rating} />
          </View>
          {bookmarked && (
            <View accessible role="img" aria-label="Bookmarked">
              <Icon glyph={Bookmark} size={18} filled />
            </View>
          )}
        </View>
        {words ? (
          <Text tone="second" numberOfLines={3}>
            {words}
          </Text>
        ) : null}
        {occurrences.length + tagNames.length > 0 && (
          <View style={styles.foot}>
            {occurrences.length > 0 && <EventLines occurrences={occurrences} day={toDay(date)} />}
            {tagNames.length > 0 && (
              <Text variant="label" tone="muted" numberOfLines={2} style={styles.tags}>
                {dotted(tagNames)}
              </Text>
            )}
          </View>
        )}
      </Touchable>
      {photos.length > 0 && <PhotoRow photos={photos} most={3} style={styles.photos} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  day: { gap: space.md, padding: space.base },
  head: { alignItems: "center", flexDirection: "row", gap: space.md },
  // Reversed, so that the date is spoken before the rating.
  named: { alignItems: "center", flex: 1, flexDirection: "row-reverse", gap: space.md },
  titles: { flex: 1 },
  foot: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, justifyContent: "space-between" },
  tags: { flexShrink: 1 },
  photos: { aspectRatio: 2.7, marginBottom: space.base, marginHorizontal: space.base },
});
