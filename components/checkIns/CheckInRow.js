import Minus from "lucide-react-native/icons/minus";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { useToday } from "../../context/journal";
import { space } from "../../design";
import { toDay } from "../../domain/days";
import { isListedOn, standingOn, weekProgressOn } from "../../domain/habits/day";
import { planOn } from "../../domain/habits/plans";
import { streakOf } from "../../domain/habits/streak";
import { LOOK_WORDS, scheduleText, streakText, weekProgressText } from "../../domain/habits/words";
import { isWithin, weekOf } from "../../domain/periods";
import { useCalendarWords } from "../../hooks/useCalendarWords";
import { useCheckIn } from "../../hooks/useCheckIn";
import { HabitLabel } from "../habits";
import { RoundButton, Touchable } from "../ui";
import { CheckInSheet } from "./CheckInSheet";
import { RoundTick } from "./RoundTick";
import { SwipeRow } from "./SwipeRow";

export const CheckInRow = memo(function CheckInRow({ history, date }) {
  const { habit } = history;
  const { tick, toggleDone, setCount } = useCheckIn(habit.id);
  const [hasSheet, setHasSheet] = useState(false);
  const detail = detailOf(history, toDay(date), toDay(useToday()), useCalendarWords());
  const standing = standingOn(history, toDay(date));
  const { look, count, target } = standing;
  const takeOneBack = () => setCount(date, count - 1);

  return (
    <SwipeRow
      onRight={look === "done" ? null : () => toggleDone(date, standing)}
      onLeft={count > 0 ? takeOneBack : null}
    >
      <Touchable
        label={`Options for ${habit.name}`}
        onPress={() => setHasSheet(true)}
        style={styles.habit}
      >
        <HabitLabel habit={habit} detail={detail} />
      </Touchable>
      {target > 1 && count > 0 && (
        <RoundButton
          bare
          icon={Minus}
          tone="muted"
          label={`Take one back from ${habit.name}`}
          onPress={takeOneBack}
        />
      )}
      <RoundTick
        label={`${habit.name}, ${detail}`}
        standing={standing}
        onPress={() => tick(date, standing)}
      />
      {hasSheet && (
        <CheckInSheet
          linksToHabit
          history={history}
          date={date}
          onClose={() => setHasSheet(false)}
        />
      )}
    </SwipeRow>
  );
});

/** "5 of 8 · 2 of 3 this week · 4 in a row", or the schedule when there is nothing to tell yet. */
function detailOf(history, day, today, calendar) {
  const { look, count, target } = standingOn(history, day);
  const week = weekProgressOn(history, day, calendar.weekStart);
  const streak = day === today ? streakOf(history) : 0;
  const facts = [
    look === "skipped" && LOOK_WORDS.skipped,
    !isListedOn(history, day) && (look === "done" ? "Extra" : LOOK_WORDS.rest),
    look !== "skipped" && Math.max(target, count) > 1 && `${count} of ${target}`,
    week && weekProgressText(week, isWithin(weekOf(today, calendar.weekStart), day)),
    streak > 0 && streakText(streak),
  ];
  return facts.filter(Boolean).join(" · ") || scheduleText(planOn(history.habit, day), calendar);
}

const styles = StyleSheet.create({
  habit: { flex: 1, paddingRight: space.xs, paddingVertical: 10 },
});
