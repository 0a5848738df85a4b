// Drawings of what Dayhue becomes. In a pattern, a digit is a rating, "X" is 10 and "." is blank.
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { accentAt } from "../../constants/accents";
import { moodOf } from "../../constants/moods";
import { useAppearance, usePageWidths } from "../../context/appearance";
import { ColoredShapes, roundedRect } from "../charts";

const MONTH = ["567567X", "X977777", "8776789", "8989X9X", "898...."];
const STRIPS = [
  "####.#######.#######",
  "##.#####..#####.####",
  "#####..#####..#####.",
  "#.#.#..#.#..##.#.#.#",
];
const YEAR = [
  "4356677878998X9877",
  "5467578689X7989786",
  "345668779878X8967.",
  "456577868799879X8.",
  "567468977X8989788.",
  "67788799X9X9X9X99.",
  "5768779889989X898.",
];

const moodColor = (sign) => moodOf(sign === "X" ? 10 : Number(sign)).color;

export function MonthPicture() {
  return <Tiles pattern={MONTH} width={44} height={44} gap={7} round={12} colorOf={moodColor} />;
}

export function StripsPicture() {
  return (
    <Tiles
      pattern={STRIPS}
      width={12}
      height={36}
      gap={6}
      rowGap={14}
      round={5}
      colorOf={(_, row) => accentAt(row)}
    />
  );
}

export function YearPicture() {
  return <Tiles pattern={YEAR} width={16} height={22} gap={4} round={5} colorOf={moodColor} />;
}

/** As wide as the column. Where there is less height than it would like, its rows are lower. */
function Tiles({ pattern, width, height, gap, rowGap = gap, round, colorOf }) {
  const { colors } = useAppearance();
  const { columnWidth } = usePageWidths();
  const [room, setRoom] = useState(0);
  const across = columnWidth / (pattern[0].length * (width + gap) - gap);
  const fullHeight = pattern.length * (height + rowGap) - rowGap;
  const down = Math.min(across, room / fullHeight);
  const tile = roundedRect(width * across, height * down, round * down);
  const shapes = pattern.flatMap((line, row) =>
    [...line].map((sign, column) => [
      sign === "." ? colors.well : colorOf(sign, row),
      tile(column * (width + gap) * across, row * (height + rowGap) * down),
    ]),
  );

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <Svg aria-hidden width={columnWidth} height={fullHeight * down}>
        <ColoredShapes shapes={shapes} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { inset: 0, justifyContent: "center", position: "absolute" },
});
