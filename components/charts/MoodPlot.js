import { Fragment, memo, useMemo } from "react";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { moodOf } from "../../constants/moods";
import { useAppearance, usePageWidths } from "../../context/appearance";
import { faded } from "../../design";
import { AxisLabel } from "./AxisLabel";
import { ColoredShapes } from "./ColoredShapes";
import { ScrubArea } from "./ScrubArea";
import { brokenLine, disc, roundedRect } from "./shapes";

const RULED_RATINGS = [1, 4, 7, 10];
const [LEFT, TOP, PLOT, FOOT] = [22, 12, 117, 28];
// How far the marks and the pointer reach past the highest and lowest rating.
const REACH = 10;

const yOf = (rating) => TOP + ((10 - rating) / 9) * PLOT;

/**
 * Mood as a line, for a card. A point with a null `average` is a gap. `ticks` are `{ index, text }`.
 * `marks` is `{ color, shares }`: a band behind each point, as high as its share from 0 to 1.
 * `onPoint` gets a position along the points. Keep the lists the same, and a drag moves only the
 * pointer.
 */
export function MoodPlot({ label, points, ticks, marks, pointedIndex, onPoint }) {
  const { colors } = useAppearance();
  const size = { width: usePageWidths().cardWidth, height: TOP + PLOT + FOOT };
  const scale = useMemo(() => scaleOf(size.width, points.length), [size.width, points.length]);
  const { average } = points[pointedIndex];
  const x = scale.xOf(pointedIndex);

  return (
    <ScrubArea label={label} onScrub={(touch) => onPoint(scale.positionAt(touch.x))} style={size}>
      <Svg {...size}>
        {marks && <Marks {...marks} scale={scale} />}
        <Axes ticks={ticks} scale={scale} color={colors.well} />
        <Line
          x1={x}
          x2={x}
          y1={TOP - REACH}
          y2={TOP + PLOT}
          stroke={colors.edge}
          strokeDasharray="3 3"
        />
        <MoodLine points={points} scale={scale} colors={colors} />
        <Circle
          cx={x}
          cy={yOf(average)}
          r={7}
          fill={moodOf(average).color}
          stroke={colors.text}
          strokeWidth={2}
        />
      </Svg>
    </ScrubArea>
  );
}

function scaleOf(width, count) {
  const step = (width - LEFT - 2 * 6) / count;
  const first = LEFT + 4 + step / 2;
  return {
    width,
    step,
    xOf: (index) => first + index * step,
    positionAt: (x) => (x - first) / step,
  };
}

const Axes = memo(function Axes({ ticks, scale, color }) {
  return (
    <>
      {RULED_RATINGS.map((rating) => (
        <Fragment key={rating}>
          <Line x1={LEFT} x2={scale.width} y1={yOf(rating)} y2={yOf(rating)} stroke={color} />
          <AxisLabel x={LEFT - 8} y={yOf(rating) + 4} anchor="end">
            {rating}
          </AxisLabel>
        </Fragment>
      ))}
      {ticks.map(({ index, text }) => (
        <AxisLabel
          key={index}
          x={Math.min(scale.xOf(index), scale.width - 3.5 * text.length)}
          y={TOP + PLOT + FOOT - 4}
        >
          {text}
        </AxisLabel>
      ))}
    </>
  );
});

const MoodLine = memo(function MoodLine({ points, scale, colors }) {
  const isCrowded = scale.step < 7;
  const dot = disc(isCrowded ? Math.max(1.8, scale.step / 2) : 4.5);
  const spots = points.map(
    ({ average }, index) =>
      average && { x: scale.xOf(index), y: yOf(average), color: moodOf(average).color },
  );
  const dots = spots.filter(Boolean).map(({ x, y, color }) => [color, dot(x, y)]);

  return (
    <>
      <Path
        d={brokenLine(spots)}
        fill="none"
        stroke={colors.second}
        strokeLinejoin="round"
        strokeWidth={isCrowded ? 1 : 1.5}
      />
      <ColoredShapes shapes={dots} stroke={colors.card} strokeWidth={isCrowded ? 0 : 1.5} />
    </>
  );
});

const Marks = memo(function Marks({ color, shares, scale }) {
  const width = Math.min(20, scale.step * 0.85);
  const bands = shares.map((share, index) => {
    if (share === 0) return "";
    const height = Math.max(3, share * (PLOT + 2 * REACH));
    return roundedRect(width, height, 4)(scale.xOf(index) - width / 2, TOP + PLOT + REACH - height);
  });
  return <Path d={bands.join("")} fill={faded(color, 0.32)} />;
});
