import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { toDay } from "../../domain/days";
import { isToTickOn } from "../../domain/habits/day";
import { progressOn } from "../../domain/habits/tally";
import { progressText } from "../../domain/habits/words";
import { useHabitHistories } from "../../hooks/habits/useHabitHistories";
import { Heading, Icon, IconTile, Row, Rows, useIsPastFirstFrame } from "../ui";
import { CheckInRow } from "./CheckInRow";

const ROWS_IN_VIEW = 7;

/** A day's Dailies, to tick. Those not due wait behind one row, unless they were done anyway. */
export function DayCheckIns({ date }) {
  const histories = useHabitHistories();
  const [showsAll, setShowsAll] = useState(false);
  const rowsDrawn = useIsPastFirstFrame() ? Infinity : ROWS_IN_VIEW;
  if (!histories) return null;

  const day = toDay(date);
  const waiting = histories.filter(
    (history) => !isToTickOn(history, day) && !history.habit.archived,
  );
  // Always in one order, so that a tick which makes a habit due moves no row under the finger.
  const shown = histories.filter(
    (one) => isToTickOn(one, day) || (showsAll && waiting.includes(one)),
  );

  return (
    <>
      <Heading spaced title="Dailies" aside={progressText(progressOn(histories, day))} />
      <Rows>
        {shown.slice(0, rowsDrawn).map((history) => (
          <CheckInRow key={history.habit.id} history={history} date={date} />
        ))}
        {waiting.length > 0 && (
          <Row
            title={showsAll ? "Show fewer" : `${waiting.length} not due`}
            aria-expanded={showsAll}
            end={<Icon glyph={showsAll ? ChevronUp : ChevronDown} size={18} tone="muted" />}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
        {shown.length + waiting.length === 0 && (
          <Row
            lead={<IconTile icon={Plus} />}
            title="Add a habit"
            detail="Tick it off here each day."
            onPress={() => router.navigate("/habit/new")}
          />
        )}
      </Rows>
    </>
  );
}
