import { StyleSheet, View } from "react-native";
import { useDateFormats } from "../../context/journal";
import { space } from "../../design";
import { averageText } from "../../domain/figures";
import { basisText } from "../../domain/stats/words";
import { Text, Touchable } from "../ui";
import { openDaysIn } from "./openDaysIn";

export function PeriodAverage({ period }) {
  const average = averageText(period.mood.average);
  const basis = basisText(period, useDateFormats());
  return (
    <Touchable
      label={`Average mood ${average}, ${basis}`}
      onPress={() => openDaysIn(period.range, { rated: 1 })}
      style={styles.figure}
    >
      <Text variant="hero" tabular>
        {average}
      </Text>
      <View style={styles.words}>
        <Text variant="section">Average mood</Text>
        <Text variant="label" tone="second">
          {basis}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "center", columnGap: space.base, flexDirection: "row", flexWrap: "wrap" },
  words: { flexBasis: 140, flexGrow: 1 },
});
