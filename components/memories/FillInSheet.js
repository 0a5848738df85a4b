import { memo } from "react";
import { rateDay } from "../../actions/entries";
import { useDateFormats, useToday } from "../../context/journal";
import { toDate } from "../../domain/days";
import { daysIn } from "../../domain/periods";
import { counted } from "../../domain/text";
import { usePerform } from "../../hooks/usePerform";
import { useRatings } from "../../hooks/useRatings";
import { RatingSteps } from "../mood";
import { Card, Heading, Sheet } from "../ui";

/** Rates a range of days with a tap each, going back from the latest, which is best remembered. */
export function FillInSheet({ range, onClose }) {
  const ratings = useRatings(range) ?? new Map();
  const days = daysIn(range).reverse();

  return (
    <Sheet
      title="While you were away"
      subtitle={`${ratings.size} of ${counted(days.length, "day")} rated`}
      onClose={onClose}
    >
      {days.map((day) => (
        <DayToRate key={day} day={day} rating={ratings.get(day)} />
      ))}
    </Sheet>
  );
}

const DayToRate = memo(function DayToRate({ day, rating }) {
  const perform = usePerform();
  const title = useDateFormats().nearby(day, useToday(), "long");
  return (
    <Card role="group" aria-label={title}>
      <Heading title={title} />
      <RatingSteps rating={rating} onRate={(chosen) => perform(rateDay, toDate(day), chosen)} />
    </Card>
  );
});
