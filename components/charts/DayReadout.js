import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { useDateFormats } from "../../context/journal";
import { space } from "../../design";
import { toDate } from "../../domain/days";
import { capitalised } from "../../domain/text";
import { openDay } from "../../hooks/navigation";
import { RoundButton, Text, TextButton } from "../ui";

/** Names the day that a drawing points at. Its buttons do what a drag and a tap do. */
export function DayReadout({ day, range, detail, onPoint }) {
  const formats = useDateFormats();
  return (
    <View style={styles.readout}>
      <View aria-live="polite" style={styles.words}>
        <Text variant="strong">{formats.medium(day)}</Text>
        <Text variant="caption" tone="muted">
          {capitalised(detail)}
        </Text>
      </View>
      <View style={styles.buttons}>
        <RoundButton
          bare
          icon={ChevronLeft}
          tone="second"
          label="Day before"
          disabled={day <= range.from}
          onPress={() => onPoint(day - 1)}
        />
        <RoundButton
          bare
          icon={ChevronRight}
          tone="second"
          label="Day after"
          disabled={day >= range.to}
          onPress={() => onPoint(day + 1)}
        />
        <TextButton title="Open day" onPress={() => openDay(toDate(day))} style={styles.open} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: "center", flexDirection: "row", flexWrap: "wrap" },
  words: { flexBasis: 96, flexGrow: 1 },
  buttons: { alignItems: "center", flexDirection: "row" },
  open: { marginLeft: space.xs },
});
