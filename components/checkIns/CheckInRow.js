import Minus from "lucide-react-native/icons/minus";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { useToday } from "../../context/journal";
import { space } from "../../design";
import { toDay } from "../../domain/days";
import { standingOn } from "../../domain/habits/day";
import { habitDayText } from "../../domain/habits/words";
import { useCalendarWords } from "../../hooks/useCalendarWords";
import { useCheckIn } from "../../hooks/habits/useCheckIn";
import { HabitLabel } from "../habits";
import { RoundButton, Touchable } from "../ui";
import { CheckInSheet } from "./CheckInSheet";
import { RoundTick } from "./RoundTick";
import { SwipeRow } from "./SwipeRow";

export const CheckInRow = memo(function CheckInRow({ history, date }) {
  const { habit } = history;
  const { tick, toggleDone, setCount } = useCheckIn(habit.id);
  const [hasSheet, setHasSheet] = useState(false);
  const detail = habitDayText(history, toDay(date), toDay(useToday()), useCalendarWords());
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

const styles = StyleSheet.create({
  habit: { flex: 1, paddingRight: space.xs, paddingVertical: 10 },
});
