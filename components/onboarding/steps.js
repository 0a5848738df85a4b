import { StyleSheet, View } from "react-native";
import { useIsCrowded } from "../../context/appearance";
import { STARTER_HABITS } from "../../constants/starterHabits";
import { space } from "../../design";
import { StarterChips } from "../habits";
import { DailyReminderRow, ThemeSegments } from "../settings";
import { Chips, Rows, Text } from "../ui";
import { MonthPicture, StripsPicture, YearPicture } from "./pictures";

export function RatingStep() {
  return (
    <Step
      picture={<MonthPicture />}
      eyebrow="One tap a day"
      title={"Give each day\na colour."}
      message="Rate it from 1 to 10. Words, photos and places are there when you want them. No account: your journal lives on this phone."
    />
  );
}

export function DailiesStep({ starters, toggleStarter }) {
  return (
    <Step
      picture={<StripsPicture />}
      eyebrow="Dailies"
      title={"Keep the small\nthings going."}
      message="Pick a habit or two to start with. You can add your own at any time."
    >
      <Chips role="group" aria-label="Starter habits">
        <StarterChips starters={STARTER_HABITS} chosen={starters} onPress={toggleStarter} />
      </Chips>
    </Step>
  );
}

export function CalendarStep({ reminderTime, setReminderTime }) {
  return (
    <Step
      picture={<YearPicture />}
      eyebrow="Your calendar"
      title={"Watch your year\nfill in."}
      message="Look back by week, month or year, and learn what goes with your good days."
    >
      <ThemeSegments />
      <Rows>
        <DailyReminderRow value={reminderTime} onChange={setReminderTime} />
      </Rows>
    </Step>
  );
}

function Step({ picture, eyebrow, title, message, children }) {
  const isCrowded = useIsCrowded();
  return (
    <View style={styles.step}>
      <View style={styles.picture}>{picture}</View>
      <Text variant="eyebrow" tone="muted">
        {eyebrow}
      </Text>
      <Text variant="display" role="heading" aria-level={1}>
        {isCrowded ? title.replace("\n", " ") : title}
      </Text>
      <Text tone="second" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: space.md, justifyContent: "center" },
  // The picture takes the room that the words leave, so a small phone has less of it to scroll.
  picture: { flexGrow: 1, marginBottom: space.base, maxHeight: 280, minHeight: 72 },
  message: { marginBottom: space.xs },
});
