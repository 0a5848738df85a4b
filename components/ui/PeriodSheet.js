import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDateFormats } from "../../context/journal";
import { space } from "../../design";
import { dayFrom, partsOf } from "../../domain/days";
import { monthNumberOf, shiftMonths } from "../../domain/months";
import { isWithin, periodsIn } from "../../domain/periods";
import { Button } from "./Button";
import { Pager } from "./Pager";
import { Sheet } from "./Sheet";

const YEARS_A_PAGE = 12;

/** Jumps from `day` to the same place in any "month" or "year" that touches `range`. */
export function PeriodSheet({ unit, day, range, onChange, onClose }) {
  const formats = useDateFormats();
  const [year, setYear] = useState(partsOf(day).year);
  const [listed, setListed] = useState(unit);
  const listsYears = listed === "year";
  const years = listsYears ? YEARS_A_PAGE : 1;
  const firstYear = year - (year % years);
  const page = { from: dayFrom(firstYear, 1, 1), to: dayFrom(firstYear + years, 1, 0) };

  function choose({ from }) {
    if (listed !== unit) {
      setYear(partsOf(from).year);
      return setListed(unit);
    }
    const monthsIntoYear = listsYears ? partsOf(day).month - 1 : 0;
    onClose();
    onChange(shiftMonths(day, monthNumberOf(from) + monthsIntoYear - monthNumberOf(day)));
  }

  return (
    <Sheet title={`Go to a ${unit}`} onClose={onClose}>
      <Pager
        unit={listsYears ? "years" : "year"}
        title={listsYears ? `${firstYear} – ${firstYear + years - 1}` : String(year)}
        hasPrevious={page.from > range.from}
        hasNext={page.to < range.to}
        onStep={(step) => setYear(year + step * years)}
        onTitlePress={listsYears ? null : () => setListed("year")}
      />
      <View style={styles.choices}>
        {periodsIn(listed, page).map((period, index) => (
          <Button
            key={index}
            kind={isWithin(period, day) ? "main" : "second"}
            shape="tall"
            title={listsYears ? partsOf(period.from).year : formats.monthShort(period.from)}
            label={listsYears ? undefined : formats.monthAndYear(period.from)}
            disabled={period.to < range.from || period.from > range.to}
            onPress={() => choose(period)}
            style={styles.choice}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  choice: { flexBasis: "30%", flexGrow: 1, paddingHorizontal: 0 },
});
