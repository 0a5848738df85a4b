import Svg, { Path } from "react-native-svg";
import { moodOf } from "../../constants/moods";
import { useAppearance } from "../../context/appearance";
import { useSetting } from "../../context/journal";
import { daysIn, weekOf } from "../../domain/periods";
import { roundedRect } from "../charts";

const GAP = 2;

/** A small month's days, as one path a colour: a view a day would make 365 views. */
export function MonthCells({ month, ratings, width }) {
  const { colors } = useAppearance();
  const corner = weekOf(month.from, useSetting("weekStart")).from;
  const step = (width + GAP) / 7;
  const cellAt = roundedRect(step - GAP, step - GAP, step / 4);
  const paths = {};
  for (const day of daysIn(month)) {
    const color = ratings.has(day) ? moodOf(ratings.get(day)).color : colors.well;
    const cell = cellAt(((day - corner) % 7) * step, Math.floor((day - corner) / 7) * step);
    paths[color] = (paths[color] ?? "") + cell;
  }
  return (
    <Svg aria-hidden width={width} height={6 * step - GAP}>
      {Object.entries(paths).map(([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}
