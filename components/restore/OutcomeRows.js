import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ImageOff from "lucide-react-native/icons/image-off";
import Info from "lucide-react-native/icons/info";
import Layers from "lucide-react-native/icons/layers";
import { RECORD_NOUNS, reasonsText } from "../../domain/formats/preview";
import { counted } from "../../domain/text";
import { Fact, Rows } from "../ui";

const UNBREAKABLE_SPACE = "\u00a0";

/** What a restore does, in words that are as true before it as after. */
export function OutcomeRows({ title, outcome, remarks = [], isAllNew }) {
  const { added, filledDays, clashes, photosWithoutPicture, leftOut, hasChanges } = outcome;
  const news = Object.entries(RECORD_NOUNS)
    .filter(([list]) => added[list] > 0)
    .map(([list, noun]) => counted(added[list], noun).replace(" ", UNBREAKABLE_SPACE));

  return (
    <Rows title={title}>
      {!hasChanges && (
        <Fact icon={Check} title="Nothing new">
          {isAllNew ? "The file holds no days or habits." : "This phone has all of it already."}
        </Fact>
      )}
      {hasChanges && (
        <Fact icon={CalendarPlus} title="New to this phone">
          {isAllNew ? "All of it. Nothing clashes" : news.join(", ") || "A few details"}.
        </Fact>
      )}
      {filledDays > 0 && (
        <Fact icon={CalendarCheck} title={`${counted(filledDays, "day")} filled in`}>
          The file adds to what this phone has.
        </Fact>
      )}
      {hasChanges && clashes > 0 && (
        <Fact icon={Layers} title={counted(clashes, "day clashes", "days clash")}>
          This phone’s rating and place stay. A different note goes below your own.
        </Fact>
      )}
      {photosWithoutPicture > 0 && (
        <Fact icon={ImageOff} title={`${counted(photosWithoutPicture, "photo")} with no picture`}>
          Each keeps its place in its day, until an archive or photo backup brings the picture.
        </Fact>
      )}
      {leftOut.length > 0 && (
        <Fact icon={CircleAlert} title={`${counted(leftOut.length, "thing")} left out`}>
          {reasonsText(leftOut)}
        </Fact>
      )}
      {remarks.map((remark) => (
        <Fact key={remark.title} icon={Info} title={remark.title}>
          {remark.text}
        </Fact>
      ))}
    </Rows>
  );
}
