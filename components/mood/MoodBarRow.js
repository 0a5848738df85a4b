import { moodOf } from "../../constants/moods";
import { averageText } from "../../domain/figures";
import { counted } from "../../domain/text";
import { BarRow } from "../charts";

/** An average mood as a bar, with the number of days it rests on. Pressing it opens those days. */
export function MoodBarRow({ title, average, days, onPress }) {
  return (
    <BarRow
      label={`${title}, average ${averageText(average)} over ${counted(days, "day")}`}
      title={title}
      detail={counted(days, "day")}
      share={average / 10}
      color={moodOf(average).color}
      figure={averageText(average)}
      onPress={onPress}
    />
  );
}
