import { router } from "expo-router";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Images from "lucide-react-native/icons/images";
import Forward from "lucide-react-native/icons/redo-2";
import Backward from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TARGET, space } from "../../design";
import { openEvents } from "../../hooks/navigation";
import { useCalendarPlace } from "../../hooks/calendar/useCalendarPlace";
import { Timeline } from "../timeline";
import { Chip, Page, PageHeader, PeriodPager, RoundButton, Segments } from "../ui";
import { MonthView } from "./MonthView";
import { SwipeArea } from "./SwipeArea";
import { WeekView } from "./WeekView";
import { YearView } from "./YearView";

const VIEWS = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "year", label: "Year" },
  { value: "timeline", label: "Timeline" },
];

export function CalendarPage() {
  const place = useCalendarPlace();
  const { view, unit, day, period, isAway, timeline } = place;
  const [showsPixels, setShowsPixels] = useState(true);
  const isTimeline = view === "timeline";
  const pager = <PeriodPager unit={unit} day={day} onChange={place.goTo} />;

  const header = (
    <>
      <PageHeader title="Calendar">
        <RoundButton icon={Images} label="Photos" onPress={() => router.navigate("/photos")} />
        <RoundButton icon={CalendarHeart} label="Events" onPress={openEvents} />
      </PageHeader>
      <Segments label="View" options={VIEWS} value={view} onChange={place.showView} />
      {isTimeline && pager}
    </>
  );

  return (
    <View style={styles.screen}>
      <Page header={header} scrolls={!isTimeline}>
        {isTimeline ? (
          <Timeline
            key={timeline.moves}
            top={timeline.top}
            clearance={TARGET}
            onPass={timeline.onPass}
          />
        ) : (
          <SwipeArea onStep={place.step} style={isAway && styles.clear}>
            {view !== "year" && pager}
            {view === "week" && <WeekView week={period} />}
            {view === "month" && <MonthView month={period} />}
            {view === "year" && (
              <YearView place={place} showsPixels={showsPixels} onSwitch={setShowsPixels} />
            )}
          </SwipeArea>
        )}
      </Page>
      {isAway && (
        <Chip
          filled
          icon={place.isAhead ? Backward : Forward}
          title="Return to today"
          onPress={place.returnToToday}
          style={styles.back}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  back: { alignSelf: "center", bottom: space.md, position: "absolute" },
  clear: { paddingBottom: TARGET },
});
