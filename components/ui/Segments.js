import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { TARGET, font, radius, space } from "../../design";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const INSET = 3;

/** One of a few `{ value, label }`: tabs that switch a view, or with `choice`, radio buttons. */
export function Segments({ label, options, value, onChange, choice }) {
  const styles = useStyles();
  return (
    <View role={choice ? "radiogroup" : "tablist"} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isOn = option.value === value;
        const state = choice
          ? { role: "radio", "aria-checked": isOn }
          : { role: "tab", "aria-selected": isOn };
        return (
          <Touchable
            key={option.value}
            {...state}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isOn && styles.on]}
          >
            <Text variant="label" tone={isOn ? "text" : "second"} centered style={styles.word}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    backgroundColor: colors.well,
    borderRadius: radius.md,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  segment: {
    borderColor: colors.well,
    borderRadius: radius.md,
    borderWidth: INSET,
    flexGrow: 1,
    justifyContent: "center",
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: space.xs,
  },
  on: { backgroundColor: colors.raised },
  word: { fontFamily: font.semibold },
}));
