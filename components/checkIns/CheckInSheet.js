import ChartColumns from "lucide-react-native/icons/chart-no-axes-column";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Undo from "lucide-react-native/icons/undo-2";
import { useDateFormats, useToday } from "../../context/journal";
import { toDay } from "../../domain/days";
import { standingOn } from "../../domain/habits/day";
import { standingText } from "../../domain/habits/words";
import { openHabit } from "../../hooks/navigation";
import { useCheckIn } from "../../hooks/habits/useCheckIn";
import { Counter, Row, Rows, Sheet } from "../ui";

/** All that can be said about one day of a habit: its exact count, or that it was skipped. */
export function CheckInSheet({ history, date, linksToHabit, onClose }) {
  const { habit } = history;
  const { setCount, skip } = useCheckIn(habit.id);
  const dateText = useDateFormats().nearby(date, useToday(), "long");
  const standing = standingOn(history, toDay(date));

  const closeAnd = (act) => () => {
    onClose();
    act();
  };

  return (
    <Sheet title={habit.name} subtitle={dateText} onClose={onClose}>
      <Rows>
        <Row
          title="Check-ins"
          detail={standingText(standing)}
          end={
            <Counter
              label="check-ins"
              value={standing.count}
              least={0}
              onChange={(count) => setCount(date, count)}
            />
          }
        />
        {standing.look === "skipped" ? (
          <Row
            icon={Undo}
            title="Don’t skip this day"
            end={null}
            onPress={closeAnd(() => setCount(date, 0))}
          />
        ) : (
          <Row
            icon={SkipForward}
            title="Skip this day"
            detail="Ill or away? A skipped day keeps your streak."
            end={null}
            onPress={closeAnd(() => skip(date, standing))}
          />
        )}
        {linksToHabit && (
          <Row
            icon={ChartColumns}
            title="Open habit"
            onPress={closeAnd(() => openHabit(habit.id))}
          />
        )}
      </Rows>
    </Sheet>
  );
}
