import { memo, useState } from "react";
import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { useDateFormats, useToday } from "../../context/journal";
import { TARGET, faded, font, inkOn, radius } from "../../design";
import { partsOf, toDate, toDay } from "../../domain/days";
import { standingOn } from "../../domain/habits/day";
import { standingText } from "../../domain/habits/words";
import { ALL_TIME, monthOf } from "../../domain/periods";
import { useCheckIn } from "../../hooks/habits/useCheckIn";
import { CheckInSheet } from "../checkIns";
import { Card, MonthGrid, PeriodPager, Text, Touchable } from "../ui";

/** A month in which a tap fixes a past day. */
export function HabitMonthCard({ history }) {
  const today = toDay(useToday());
  const [shownDay, setShownDay] = useState(today);
  const [heldDate, setHeldDate] = useState(null);

  return (
    <Card>
      <PeriodPager
        unit="month"
        day={shownDay}
        range={{ ...ALL_TIME, to: today }}
        onChange={setShownDay}
      />
      <MonthGrid
        month={monthOf(shownDay)}
        gap={0}
        renderDay={(day) => (
          <FixableDay
            habit={history.habit}
            day={day}
            isAhead={day > today}
            onHold={setHeldDate}
            {...standingOn(history, day)}
          />
        )}
      />
      <Text variant="caption" tone="muted" centered>
        Tap a day to fix it. Hold it to skip it or set its count.
      </Text>
      {heldDate && (
        <CheckInSheet history={history} date={heldDate} onClose={() => setHeldDate(null)} />
      )}
    </Card>
  );
}

const FixableDay = memo(function FixableDay({ habit, day, isAhead, onHold, ...standing }) {
  const styles = useStyles();
  const { toggleDone } = useCheckIn(habit.id);
  const { look } = standing;
  const isDone = look === "done";
  const tints = {
    done: { backgroundColor: habit.color },
    partly: { backgroundColor: faded(habit.color, 0.28) },
    open: { borderColor: habit.color },
  };

  return (
    <Touchable
      role="checkbox"
      label={`${useDateFormats().long(day)}, ${standingText(standing)}`}
      aria-checked={isDone}
      disabled={isAhead}
      onPress={() => toggleDone(toDate(day), standing)}
      onLongPress={() => onHold(toDate(day))}
      style={styles.target}
    >
      <View style={[styles.day, styles[look], tints[look]]}>
        <Text
          variant="label"
          tone={look === "rest" ? "muted" : "text"}
          maxFontSizeMultiplier={1.5}
          style={isDone && [styles.doneNumber, { color: inkOn(habit.color) }]}
        >
          {partsOf(day).dayOfMonth}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: TARGET, padding: 2 },
  day: {
    alignItems: "center",
    borderColor: "transparent",
    borderRadius: radius.md,
    borderWidth: 1.5,
    flex: 1,
    justifyContent: "center",
  },
  missed: { backgroundColor: colors.well },
  skipped: { borderColor: colors.edge, borderStyle: "dashed" },
  doneNumber: { fontFamily: font.semibold },
}));
