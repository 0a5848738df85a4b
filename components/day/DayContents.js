import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Sunrise from "lucide-react-native/icons/sunrise";
import { hasContent } from "../../domain/entries/entry";
import { openEditor, openNewEvent } from "../../hooks/navigation";
import { DayEvents } from "../events";
import { RatingSteps } from "../mood";
import { NoteView } from "../notes";
import { DayPhotos } from "../photos";
import { PlaceCard } from "../places";
import { TagChips } from "../tags";
import { BelowTheFold, Button, Card, EmptyNotice, Heading, Row, Rows } from "../ui";
import { DayDailies } from "./DayDailies";
import { DayMood } from "./DayMood";

export function DayContents({ entry, today, onRate }) {
  const { date, rating, noteText, noteHtml, tagIds, locationId } = entry;
  const hasBegun = date <= today;

  if (!hasBegun && !hasContent(entry)) {
    return (
      <>
        <DayEvents date={date} />
        <EmptyNotice
          icon={Sunrise}
          title="Still to come"
          message="You can rate this day and write about it once it is here."
        >
          <Button icon={CalendarPlus} title="Add an event" onPress={() => openNewEvent(date)} />
        </EmptyNotice>
        <DayDailies date={date} hasBegun={false} />
      </>
    );
  }

  return (
    <>
      {rating !== null && <DayMood rating={rating} />}
      {rating === null && hasBegun && (
        <Card>
          <Heading title={date === today ? "How was your day?" : "How was this day?"} />
          <RatingSteps rating={null} onRate={onRate} />
        </Card>
      )}
      {noteText !== "" && (
        <Card>
          <NoteView html={noteHtml} />
        </Card>
      )}
      {entry.photoCount > 0 && <DayPhotos date={date} />}
      <TagChips tagIds={tagIds} />
      <BelowTheFold>
        <PlaceCard locationId={locationId} />
        <DayEvents date={date} />
        <DayDailies date={date} hasBegun={hasBegun} />
        <Rows>
          {noteText === "" && (
            <Row icon={PencilLine} title="Write about this day" onPress={() => openEditor(date)} />
          )}
          <Row icon={CalendarPlus} title="Add an event" onPress={() => openNewEvent(date)} />
        </Rows>
      </BelowTheFold>
    </>
  );
}
