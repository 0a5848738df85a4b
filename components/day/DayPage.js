import { useLocalSearchParams } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import Pencil from "lucide-react-native/icons/pencil";
import { useWindowDimensions } from "react-native";
import { usePageWidths } from "../../context/appearance";
import { isDate } from "../../domain/days";
import { distanceText } from "../../domain/distance";
import { hasContent } from "../../domain/entries/entry";
import { openEditor } from "../../hooks/navigation";
import { useDay } from "../../hooks/entries/useDay";
import { Button, DayPager, NotFoundPage, Page, PageHeader, RoundButton, ToggleButton } from "../ui";
import { DayContents } from "./DayContents";

// In less room Edit is an icon, so that the title is not cut short.
const ROOM_FOR_WORDS = 320;

export function DayPage() {
  const { date } = useLocalSearchParams();
  return isDate(date) ? <Day date={date} /> : <NotFoundPage />;
}

function Day({ date }) {
  const { entry, today, showDate, toggleBookmark, rate } = useDay(date);
  const isTight = usePageWidths().columnWidth < ROOM_FOR_WORDS * useWindowDimensions().fontScale;
  const isBookmarked = Boolean(entry?.bookmarked);
  // After a flight west, a day that is already written can lie ahead.
  const canEdit = date <= today || isBookmarked || Boolean(entry && hasContent(entry));

  const header = (
    <PageHeader back title={distanceText(date, today)}>
      {canEdit && (
        <>
          <ToggleButton
            icon={Bookmark}
            label="Bookmark"
            isOn={isBookmarked}
            onPress={toggleBookmark}
          />
          {isTight ? (
            <RoundButton icon={Pencil} label="Edit" onPress={() => openEditor(date)} />
          ) : (
            <Button shape="pill" title="Edit" onPress={() => openEditor(date)} />
          )}
        </>
      )}
    </PageHeader>
  );

  return (
    <Page header={header}>
      <DayPager date={date} onChange={showDate} />
      {entry && <DayContents key={date} entry={entry} today={today} onRate={rate} />}
    </Page>
  );
}
