import Svg from "react-native-svg";
import { colorOfRating } from "../../constants/moods";
import { useAppearance } from "../../context/appearance";
import { useSetting } from "../../context/journal";
import { daysIn, weekOf } from "../../domain/periods";
import { ColoredShapes, roundedRect } from "../charts";

const GAP = 2;

/** A small month's days, as one drawing: a view a day would make 365 views. */
export function MonthCells({ month, ratings, width }) {
  const { colors } = useAppearance();
  const corner = weekOf(month.from, useSetting("weekStart")).from;
  const step = (width + GAP) / 7;
  const cellAt = roundedRect(step - GAP, step - GAP, step / 4);
  const cells = daysIn(month).map((day) => [
    colorOfRating(ratings.get(day)) ?? colors.well,
    cellAt(((day - corner) % 7) * step, Math.floor((day - corner) / 7) * step),
  ]);
  return (
    <Svg aria-hidden width={width} height={6 * step - GAP}>
      <ColoredShapes shapes={cells} />
    </Svg>
  );
}
