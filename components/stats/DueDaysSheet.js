import { useState } from "react";
import { StyleSheet } from "react-native";
import { ACCENTS } from "../../constants/accents";
import { useDateFormats } from "../../context/journal";
import { space } from "../../design";
import { toDate } from "../../domain/days";
import { tallyOf } from "../../domain/habits/tally";
import { tallyText } from "../../domain/habits/words";
import { duePartsOf } from "../../domain/stats/dueParts";
import { pointText } from "../../domain/stats/words";
import { openDay } from "../../hooks/navigation";
import { Card, Sheet } from "../ui";
import { TallyRow } from "./TallyRow";

/**
 * The days behind the habits’ consistency in a range. A year opens its months in a sheet above this
 * one, and a month its days. `onLeave` closes them all.
 */
export function DueDaysSheet({ histories, range, title, onClose, onLeave = onClose }) {
  const formats = useDateFormats();
  const [opened, setOpened] = useState(null);
  const { grain, parts } = duePartsOf(histories, range);
  const { name, color } =
    histories.length === 1 ? histories[0].habit : { name: "Dailies done", color: ACCENTS.Blue };

  function open(part) {
    if (grain !== "day") return setOpened(part);
    onLeave();
    openDay(toDate(part.from));
  }

  return (
    <>
      <Sheet
        title={title ?? name}
        subtitle={tallyText(tallyOf(histories, range))}
        onClose={onClose}
      >
        <Card style={styles.card}>
          {parts.map((part) => (
            <TallyRow
              key={part.from}
              title={grain === "month" ? formats.month(part.from) : pointText(grain, part, formats)}
              tally={part.tally}
              color={color}
              onPress={() => open(part)}
            />
          ))}
        </Card>
      </Sheet>
      {opened && (
        <DueDaysSheet
          histories={histories}
          range={opened}
          title={pointText(grain, opened, formats)}
          onClose={() => setOpened(null)}
          onLeave={onLeave}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, paddingVertical: space.md } });
