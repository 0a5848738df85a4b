// What a year can be coloured by. Each reads its own days, so only the chosen one costs anything.
import CircleCheck from "lucide-react-native/icons/circle-check";
import ImageIcon from "lucide-react-native/icons/image";
import PenLine from "lucide-react-native/icons/pen-line";
import Smile from "lucide-react-native/icons/smile";
import { ACCENTS } from "../../constants/accents";
import { colorOfRating, spokenRating } from "../../constants/moods";
import { faded } from "../../design";
import { averageText } from "../../domain/figures";
import { progressOn, tallyOf } from "../../domain/habits/tally";
import { progressText, tallyText } from "../../domain/habits/words";
import { totalOf } from "../../domain/lists";
import { overallMood } from "../../domain/stats/mood";
import { counted } from "../../domain/text";
import { openDaysIn } from "../../hooks/navigation";
import { useHabitHistories } from "../../hooks/habits/useHabitHistories";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRatings } from "../../hooks/useRatings";
import { moodDaysQuery, writtenDaysQuery } from "../../storage/moodDays";
import { photoCountsQuery } from "../../storage/photos";
import { useHabitCells } from "../habits";
import { MetricYear } from "./MetricYear";
import { useDueDays } from "./useDueDays";

const PHOTOS_FOR_FULL_COLOR = 4;

export const METRICS = [
  { value: "mood", title: "Mood", icon: Smile, Year: MoodYear },
  { value: "dailies", title: "Dailies done", icon: CircleCheck, Year: DailiesYear },
  { value: "written", title: "Entries written", icon: PenLine, Year: WrittenYear },
  { value: "photos", title: "Photos", icon: ImageIcon, Year: PhotosYear },
];

/** One of four strengths of a colour, or none at zero. Only a whole share gets the full one. */
const shadeOf = (color, share) =>
  share > 0 ? faded(color, share >= 1 ? 1 : 0.25 * Math.ceil(3 * share)) : null;

function MoodYear({ year }) {
  const ratings = useRatings(year);
  const { average, days } = overallMood(ratings ?? new Map());
  return (
    <MetricYear
      year={year}
      name="Mood"
      summary={
        ratings &&
        (days ? `Average ${averageText(average)} over ${counted(days, "day")}` : "No days rated")
      }
      hasDays={days > 0}
      onOpen={() => openDaysIn(year, { rated: 1 })}
      colorOf={(day) => colorOfRating(ratings?.get(day))}
      describe={(day) => spokenRating(ratings?.get(day))}
    />
  );
}

function DailiesYear({ year }) {
  const histories = useHabitHistories() ?? [];
  return (
    <DueYear
      year={year}
      name="Dailies done"
      histories={histories}
      colorOf={(day) => {
        const { completed, total } = progressOn(histories, day);
        return shadeOf(ACCENTS.Blue, completed / total);
      }}
      describe={(day) => progressText(progressOn(histories, day)) ?? "Nothing due"}
    />
  );
}

function WrittenYear({ year }) {
  const days = useLiveQuery(writtenDaysQuery(year));
  return (
    <MetricYear
      year={year}
      name="Entries written"
      summary={days && `${counted(days.size, "entry", "entries")} written`}
      hasDays={days?.size > 0}
      onOpen={() => openDaysIn(year, { written: 1 })}
      colorOf={(day) => (days?.has(day) ? ACCENTS.Violet : null)}
      describe={(day) => (days?.has(day) ? "Written" : "Nothing written")}
    />
  );
}

function PhotosYear({ year }) {
  const counts = useLiveQuery(photoCountsQuery(year));
  const countOn = (day) => counts?.get(day) ?? 0;
  return (
    <MetricYear
      year={year}
      name="Photos"
      summary={counts && `${counted(totalOf(counts), "photo")} on ${counted(counts.size, "day")}`}
      hasDays={counts?.size > 0}
      onOpen={() => openDaysIn(year, { photos: 1 })}
      colorOf={(day) => shadeOf(ACCENTS.Pink, countOn(day) / PHOTOS_FOR_FULL_COLOR)}
      describe={(day) => counted(countOn(day), "photo")}
    />
  );
}

export function TagYear({ year, tag }) {
  const moodDays = useLiveQuery(moodDaysQuery(year));
  const days = new Set(moodDays?.daysByTag.get(tag.id));
  return (
    <MetricYear
      year={year}
      name={tag.name}
      summary={moodDays && `Used on ${counted(days.size, "day")}`}
      hasDays={days.size > 0}
      onOpen={() => openDaysIn(year, { tagId: tag.id })}
      colorOf={(day) => (days.has(day) ? tag.color : null)}
      describe={(day) => `${days.has(day) ? "With" : "Without"} ${tag.name}`}
    />
  );
}

export function HabitYear({ year, history }) {
  const cells = useHabitCells(history);
  return <DueYear year={year} name={history.habit.name} histories={[history]} {...cells} />;
}

// Search leaves out the days that hold nothing but check-ins, so these lead to a list of their own.
function DueYear({ year, histories, ...rest }) {
  const tally = tallyOf(histories, year);
  const { open, sheet } = useDueDays(histories, year);
  return (
    <>
      <MetricYear
        year={year}
        summary={tallyText(tally)}
        hasDays={tally.due > 0}
        onOpen={open}
        {...rest}
      />
      {sheet}
    </>
  );
}
