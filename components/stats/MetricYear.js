import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { space } from "../../design";
import { partsOf } from "../../domain/days";
import { YearHeatmap } from "../charts";
import { Text, TextButton } from "../ui";
import { openDaysIn } from "./openDaysIn";

/** A YearHeatmap over its `summary`, which leads to the year's days that pass `filters`, if any. */
export function MetricYear({ year, name, summary = " ", filters, ...cells }) {
  const styles = useStyles();
  return (
    <>
      <YearHeatmap
        year={year}
        label={`${name} in ${partsOf(year.from).year}: ${summary}`}
        {...cells}
      />
      <View style={styles.summary}>
        {filters ? (
          <TextButton
            title={summary}
            icon={ChevronRight}
            onPress={() => openDaysIn(year, filters)}
          />
        ) : (
          <Text variant="label" tone="second">
            {summary}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  summary: {
    alignItems: "flex-start",
    borderTopColor: colors.well,
    borderTopWidth: 1,
    marginTop: -space.xs,
    paddingTop: 14,
  },
}));
