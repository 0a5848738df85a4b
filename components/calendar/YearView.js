import Grid from "lucide-react-native/icons/grid-3x3";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { yearText } from "../../domain/days";
import { MoodLegend } from "../mood";
import { PeriodPager, TextButton } from "../ui";
import { SmallMonths } from "./SmallMonths";
import { YearInPixels } from "./YearInPixels";

export function YearView({ place, showsPixels, onSwitch }) {
  const { day, period } = place;
  return (
    <>
      <PeriodPager
        unit="year"
        day={day}
        title={`${yearText(day)} in ${showsPixels ? "pixels" : "months"}`}
        onChange={place.goTo}
      />
      <View style={styles.key}>
        <MoodLegend />
        <TextButton
          title={showsPixels ? "Months" : "Pixels"}
          icon={showsPixels ? LayoutGrid : Grid}
          onPress={() => onSwitch(!showsPixels)}
          style={styles.iconFirst}
        />
      </View>
      {showsPixels ? (
        <YearInPixels year={period} pointedDay={day} onPoint={place.pointAt} />
      ) : (
        <SmallMonths year={period} onOpen={place.openMonth} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingTop: space.xs,
    rowGap: space.md,
  },
  iconFirst: { flexDirection: "row-reverse" },
});
