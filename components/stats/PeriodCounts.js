import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDateFormats, useToday } from "../../context/journal";
import { space } from "../../design";
import { toDate, toDay } from "../../domain/days";
import { startsIn } from "../../domain/events/occurrences";
import { totalOf } from "../../domain/lists";
import { counted } from "../../domain/text";
import { openDay, openDaysIn } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { eventsQuery } from "../../storage/events";
import { photoCountsQuery } from "../../storage/photos";
import { Card, Row, Sheet, Text, TextButton } from "../ui";
import { ShortList } from "./ShortList";

/** "9 photos · 5 events". Each count leads to what it counts. */
export function PeriodCounts({ range }) {
  const today = toDay(useToday());
  const photoCounts = useLiveQuery(photoCountsQuery(range));
  const events = useLiveQuery(eventsQuery);
  const held = useMemo(
    () => events && startsIn(events, { from: range.from, to: Math.min(range.to, today) }),
    [events, range, today],
  );
  const [isListing, setIsListing] = useState(false);
  if (!photoCounts || !held) return null;

  const occurrences = totalOf(held.map(({ times }) => times));
  return (
    <View style={styles.counts}>
      <Count
        count={totalOf(photoCounts)}
        noun="photo"
        onPress={() => openDaysIn(range, { photos: 1 })}
      />
      <Text aria-hidden variant="label" tone="second">
        ·
      </Text>
      <Count count={occurrences} noun="event" onPress={() => setIsListing(true)} />
      {isListing && (
        <EventsSheet
          title={counted(occurrences, "event")}
          held={held}
          onClose={() => setIsListing(false)}
        />
      )}
    </View>
  );
}

function Count({ count, noun, onPress }) {
  return count > 0 ? (
    <TextButton title={counted(count, noun)} onPress={onPress} />
  ) : (
    <Text variant="label" tone="second">
      {counted(count, noun)}
    </Text>
  );
}

function EventsSheet({ title, held, onClose }) {
  const formats = useDateFormats();
  const today = useToday();
  return (
    <Sheet title={title} subtitle="Begun in this period, up to today" onClose={onClose}>
      <Card style={styles.events}>
        <ShortList items={held} first={25}>
          {({ event, times, lastDay }) => (
            <Row
              key={event.id}
              title={event.title}
              detail={`${times > 1 ? `${counted(times, "time")}, last on ` : ""}${formats.nearby(lastDay, today)}`}
              onPress={() => {
                onClose();
                openDay(toDate(lastDay));
              }}
            />
          )}
        </ShortList>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  counts: {
    alignItems: "center",
    flexDirection: "row",
    flexShrink: 1,
    flexWrap: "wrap",
    columnGap: space.xs,
  },
  events: { paddingVertical: space.xs },
});
