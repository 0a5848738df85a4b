import Check from "lucide-react-native/icons/check";
import PencilLine from "lucide-react-native/icons/pencil-line";
import X from "lucide-react-native/icons/x";
import { useWindowDimensions } from "react-native";
import { ratingText } from "../../constants/moods";
import { usePageWidths } from "../../context/appearance";
import { openEditor } from "../../hooks/navigation";
import { useDayRating } from "../../hooks/entries/useDayRating";
import { RatingSteps } from "../mood";
import { Button, ButtonPair, Card, Heading, TextButton } from "../ui";

// In less room the answer replaces the question: a second line would move the steps under a finger.
const ROOM_FOR_BOTH = 290;

export function RatingCard({ date }) {
  const { rating, canSave, isSaved, rate, clear, save } = useDayRating(date);
  const isTight = usePageWidths().cardWidth < ROOM_FOR_BOTH * useWindowDimensions().fontScale;
  const answer = rating && ratingText(rating);

  return (
    <Card>
      <Heading
        title={(isTight && answer) || "How was your day?"}
        aside={
          answer && (
            <TextButton
              title={isTight ? "Clear" : answer}
              icon={X}
              label="Clear rating"
              onPress={clear}
            />
          )
        }
      />
      <RatingSteps rating={rating} onRate={rate} />
      <ButtonPair>
        <Button kind="second" icon={PencilLine} title="Write" onPress={() => openEditor(date)} />
        {isSaved && canSave ? (
          <Button kind="second" icon={Check} title="Saved" onPress={save} />
        ) : (
          <Button title="Save" disabled={!canSave} onPress={save} />
        )}
      </ButtonPair>
    </Card>
  );
}
