import { useState } from "react";
import { moodOf, spokenRating } from "../../constants/moods";
import { counted, shortened } from "../../domain/text";
import { MoodBadge, RatingSteps } from "../mood";
import { Button, Card, Row, Sheet } from "../ui";
import { GrowingRows } from "./GrowingRows";

/** The rating that each of another app's moods becomes. Those of no known level come first. */
export function MoodScale({ moods, disabled, onRate }) {
  const [asked, setAsked] = useState(null);

  function answer(rating) {
    setAsked(null);
    if (rating !== asked.rating) onRate(asked.key, rating);
  }

  const rowOf = (mood) => (
    <Row
      key={mood.key}
      label={`${shortened(mood.name)}: ${spokenRating(mood.rating)}`}
      lead={<MoodBadge rating={mood.rating} size={36} />}
      title={shortened(mood.name)}
      detail={counted(mood.count, "time")}
      value={mood.rating ? moodOf(mood.rating).word : "Choose"}
      disabled={disabled}
      onPress={() => setAsked(mood)}
    />
  );

  return (
    <>
      <GrowingRows
        title="How good were these moods?"
        note="The file does not say. A mood that you leave gives its days no rating, but their notes and tags still come in."
        items={moods.filter(({ isKnown }) => !isKnown)}
        rowOf={rowOf}
      />
      <GrowingRows
        title="Your moods, from 1 to 10"
        note="Tap a mood to change its rating."
        items={moods.filter(({ isKnown }) => isKnown)}
        rowOf={rowOf}
      />
      {asked && (
        <Sheet title={`How good is “${shortened(asked.name)}”?`} onClose={() => setAsked(null)}>
          <Card>
            <RatingSteps rating={asked.rating} onRate={answer} />
          </Card>
          <Button kind="quiet" title="Leave unrated" onPress={() => answer(null)} />
        </Sheet>
      )}
    </>
  );
}
