import { useState } from "react";
import { rateDay } from "../../actions/entries";
import { useDateFormats, useToday } from "../../context/journal";
import { toDate } from "../../domain/days";
import { counted } from "../../domain/text";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePerform } from "../../hooks/usePerform";
import { ratingsQuery } from "../../storage/entries";
import { RatingSteps } from "../mood";
import { Button, Card, Meter, Pager, Sheet } from "../ui";

/** Rates a range of days one by one, going back from the latest, which is best remembered. */
export function FillInSheet({ range, onClose }) {
  const perform = usePerform();
  const [day, setDay] = useState(range.to);
  const title = useDateFormats().nearby(day, useToday(), "long");
  const ratings = useLiveQuery(ratingsQuery(range)) ?? new Map();
  const total = range.to - range.from + 1;
  const rating = ratings.get(day) ?? null;
  const isFirst = day === range.from;

  return (
    <Sheet
      title="While you were away"
      subtitle={`${ratings.size} of ${counted(total, "day")} rated`}
      onClose={onClose}
    >
      <Meter share={ratings.size / total} />
      <Pager
        unit="day"
        title={title}
        hasPrevious={!isFirst}
        hasNext={day < range.to}
        onStep={(step) => setDay(day + step)}
      />
      <Card>
        <RatingSteps rating={rating} onRate={(chosen) => perform(rateDay, toDate(day), chosen)} />
      </Card>
      <Button
        kind={rating ? "main" : "second"}
        shape="tall"
        title={isFirst ? "Finish" : "The day before"}
        onPress={isFirst ? onClose : () => setDay(day - 1)}
      />
    </Sheet>
  );
}
