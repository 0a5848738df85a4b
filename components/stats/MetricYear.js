import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { space } from "../../design";
import { yearText } from "../../domain/days";
import { YearHeatmap } from "../charts";
import { Text, TextButton } from "../ui";

/** A YearHeatmap over its `summary`, which calls `onOpen` if it `hasDays` to lead to. */
export function MetricYear({ year, name, summary = " ", hasDays, onOpen, ...cells }) {
  const styles = useStyles();
  return (
    <>
      <YearHeatmap year={year} label={`${name} in ${yearText(year.from)}: ${summary}`} {...cells} />
      <View style={styles.summary}>
        {hasDays ? (
          <TextButton title={summary} icon={ChevronRight} onPress={onOpen} />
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
