import CircleCheck from "lucide-react-native/icons/circle-check";
import Smile from "lucide-react-native/icons/smile";
import Sun from "lucide-react-native/icons/sun";
import { StyleSheet } from "react-native";
import { moodOf } from "../../constants/moods";
import { useDateFormats } from "../../context/journal";
import { space } from "../../design";
import { toDate, weekdayOf } from "../../domain/days";
import { averageText, percentText } from "../../domain/figures";
import { tallyOf } from "../../domain/habits/tally";
import { tallyText } from "../../domain/habits/words";
import { highestDayOf } from "../../domain/stats/mood";
import { usedTagSubjects } from "../../domain/stats/subjects";
import { counted } from "../../domain/text";
import { openDay, openDaysIn } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { tagsQuery } from "../../storage/tags";
import { Chip, Chips, Heading, Row, Rows } from "../ui";
import { useDueDays } from "./useDueDays";

const MOST_TAGS = 6;

export function WeekInReview({ period: { range, mood, ratings, moodDays, histories } }) {
  const formats = useDateFormats();
  const best = highestDayOf(ratings);
  const tally = tallyOf(histories, range);
  const dueDays = useDueDays(histories, range);
  const usedTags = usedTagSubjects(useLiveQuery(tagsQuery) ?? [], moodDays).slice(0, MOST_TAGS);

  return (
    <>
      <Heading spaced title="The week in review" />
      <Rows>
        <Row
          icon={Smile}
          title={`${moodOf(mood.average).word} on the whole`}
          detail={`${counted(mood.days, "day")} rated`}
          value={averageText(mood.average)}
          onPress={() => openDaysIn(range, { rated: 1 })}
        />
        <Row
          icon={Sun}
          title="Best day"
          detail={formats.weekday(weekdayOf(best.day))}
          value={`${best.rating} of 10`}
          onPress={() => openDay(toDate(best.day))}
        />
        {tally.due > 0 && (
          <Row
            icon={CircleCheck}
            title="Dailies kept"
            detail={tallyText(tally)}
            value={percentText(tally.consistency)}
            onPress={dueDays.open}
          />
        )}
        {usedTags.length > 0 && (
          <Chips role="group" aria-label="Most used tags" style={styles.tags}>
            {usedTags.map(({ id, name, color, days, filters }) => (
              <Chip
                key={id}
                dot={color}
                title={`${name} · ${days.length}`}
                label={`${name}, ${counted(days.length, "day")}`}
                onPress={() => openDaysIn(range, filters)}
              />
            ))}
          </Chips>
        )}
      </Rows>
      {dueDays.sheet}
    </>
  );
}

const styles = StyleSheet.create({ tags: { paddingVertical: space.md } });
