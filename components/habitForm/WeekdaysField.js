import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { TARGET, radius, space } from "../../design";
import { toggled } from "../../domain/lists";
import { weekdaysFrom } from "../../domain/periods";
import { useCalendarWords } from "../../hooks/useCalendarWords";
import { Field, Text, Touchable } from "../ui";

export function WeekdaysField({ value, onChange, ...field }) {
  const styles = useStyles();
  const { formats, weekStart } = useCalendarWords();
  return (
    <Field {...field}>
      <View role="group" aria-label="Days of the week" style={styles.days}>
        {weekdaysFrom(weekStart).map((weekday) => {
          const isOn = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={formats.weekday(weekday)}
              aria-checked={isOn}
              onPress={() => onChange(toggled(value, weekday).sort())}
              style={[styles.day, isOn && styles.on]}
            >
              <Text variant="label" tone={isOn ? "onMain" : "second"} centered>
                {formats.weekday(weekday, "short")}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  days: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  day: {
    backgroundColor: colors.well,
    borderRadius: radius.md,
    flexGrow: 1,
    justifyContent: "center",
    minHeight: TARGET,
    minWidth: 37,
    paddingHorizontal: space.xs,
  },
  on: { backgroundColor: colors.main },
}));
