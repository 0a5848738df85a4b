import Forward from "lucide-react-native/icons/redo-2";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDateFormats } from "../../context/journal";
import { FIRST_DATE, shiftDate } from "../../domain/days";
import { Chip, DateDialog, Pager } from "../ui";

/** Moves among today and the days before it. */
export function DayPager({ date, today, onChange }) {
  const formats = useDateFormats();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Pager
        unit="day"
        title={formats.nearby(date, today, "long")}
        hasPrevious={date > FIRST_DATE}
        hasNext={date < today}
        onStep={(step) => onChange(shiftDate(date, step))}
        onTitlePress={() => setIsPicking(true)}
      />
      {date < today && (
        <Chip
          icon={Forward}
          title="Return to today"
          onPress={() => onChange(today)}
          style={styles.back}
        />
      )}
      {isPicking && (
        <DateDialog
          title="Go to a day"
          value={date}
          latest={today}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ back: { alignSelf: "center" } });
