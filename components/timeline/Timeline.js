import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import { memo, useCallback } from "react";
import { toDay } from "../../domain/days";
import { useDayPreviews } from "../../hooks/calendar/useDayPreviews";
import { useFirstInView } from "../../hooks/useFirstInView";
import { useTimeline } from "../../hooks/calendar/useTimeline";
import { Button, EmptyNotice, useColumnPadding } from "../ui";
import { TimelineDay } from "./TimelineDay";

/**
 * Entries, events and photos, back from the day `top`. `onPass` gets the day that it has been
 * scrolled to, or null at its start. `clearance` is room to leave under its end.
 */
export const Timeline = memo(function Timeline({ top, ...rest }) {
  const { dates, readMore } = useTimeline(top);
  if (!dates) return null;
  // The list holds its place as rows arrive, which would leave a new first day above the fold.
  return <DayList key={dates[0]} dates={dates} top={top} onEndReached={readMore} {...rest} />;
});

function DayList({ dates, top, clearance, onPass, onEndReached }) {
  const column = useColumnPadding();
  const { previews, lookAt } = useDayPreviews(dates);
  const follow = useCallback(
    (index, date) => {
      lookAt(index);
      onPass(index === 0 ? null : toDay(date));
    },
    [lookAt, onPass],
  );
  const following = useFirstInView(follow);
  if (!previews) return null;

  return (
    <FlashList
      role="group"
      aria-label="Timeline"
      data={dates}
      keyExtractor={(date) => date}
      renderItem={({ item: date, index }) => (
        <TimelineDay
          date={date}
          dayAbove={index === 0 ? top : toDay(dates[index - 1])}
          preview={previews.get(date)}
        />
      )}
      ListEmptyComponent={top === null ? NothingYet : NothingEarlier}
      contentContainerStyle={{ ...column, paddingBottom: column.paddingBottom + clearance }}
      onEndReached={onEndReached}
      onEndReachedThreshold={3}
      showsVerticalScrollIndicator={false}
      {...following}
    />
  );
}

function NothingYet() {
  return (
    <EmptyNotice
      icon={BookOpen}
      title="Your days will gather here"
      message="Ratings, notes, photos and events, with the newest first."
    >
      <Button title="Rate a day" onPress={() => router.navigate("/")} />
    </EmptyNotice>
  );
}

function NothingEarlier() {
  return (
    <EmptyNotice
      icon={BookOpen}
      title="Nothing up to here"
      message="Choose a later month, or return to today."
    />
  );
}
