import { StyleSheet, View } from "react-native";
import { useIsCrowded } from "../../context/appearance";
import { useDateFormats } from "../../context/journal";
import { space } from "../../design";
import { averageText } from "../../domain/figures";
import { basisText } from "../../domain/stats/words";
import { openDaysIn } from "../../hooks/navigation";
import { Text, Touchable } from "../ui";

export function PeriodAverage({ period }) {
  const isCrowded = useIsCrowded();
  const average = averageText(period.mood.average);
  const basis = basisText(period, useDateFormats());
  return (
    <Touchable
      label={`Average mood ${average}, ${basis}`}
      onPress={() => openDaysIn(period.range, { rated: 1 })}
      style={!isCrowded && styles.sideBySide}
    >
      <Text variant="hero" tabular>
        {average}
      </Text>
      <View style={!isCrowded && styles.words}>
        <Text variant="section">Average mood</Text>
        <Text variant="label" tone="second">
          {basis}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sideBySide: {
    alignItems: "center",
    columnGap: space.base,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  words: { flexBasis: 140, flexGrow: 1 },
});
