import { memo } from "react";
import Svg, { Path } from "react-native-svg";
import { useAppearance } from "../../context/appearance";
import { daysIn, isWithin } from "../../domain/periods";
import { ColoredShapes } from "./ColoredShapes";
import { ScrubArea } from "./ScrubArea";
import { roundedRect } from "./shapes";

const GAP = 3;

/**
 * Days as small coloured cells. Each of `columns` is `{ from, to, firstRow }`: a range of days
 * drawn downwards. `frame` is `{ left, top, stepX, stepY, rows }`, and children are SVG labels.
 * Keep `columns`, `frame` and `colorOf` the same between renders, and a drag moves only the ring.
 */
export function DayCells({
  label,
  columns,
  frame,
  colorOf,
  pointedDay,
  onPoint,
  onTap = onPoint,
  holdOnly,
  children,
}) {
  const { colors } = useAppearance();
  const { left, top, stepX, stepY, rows } = frame;
  const size = { width: left + columns.length * stepX, height: top + rows * stepY };
  const pointedColumn = columns.findIndex(
    (column) => pointedDay !== null && isWithin(column, pointedDay),
  );

  const atDay =
    (handle) =>
    ({ x, y }) => {
      const column = columns[Math.floor((x - left + GAP / 2) / stepX)];
      const day = column && column.from + Math.floor((y - top + GAP / 2) / stepY) - column.firstRow;
      if (column && isWithin(column, day)) handle(day);
    };

  return (
    <ScrubArea
      label={label}
      holdOnly={holdOnly}
      onScrub={atDay(onPoint)}
      onTap={atDay(onTap)}
      style={size}
    >
      <Svg {...size}>
        <Cells columns={columns} frame={frame} colorOf={colorOf} blank={colors.well} />
        {pointedColumn >= 0 && (
          <Path
            d={cellDrawer(frame)(columns[pointedColumn], pointedColumn, pointedDay)}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
          />
        )}
        {children}
      </Svg>
    </ScrubArea>
  );
}

const Cells = memo(function Cells({ columns, frame, colorOf, blank }) {
  const draw = cellDrawer(frame);
  const shapes = columns.flatMap((column, index) =>
    daysIn(column).map((day) => [colorOf(day) ?? blank, draw(column, index, day)]),
  );
  return <ColoredShapes shapes={shapes} />;
});

function cellDrawer({ left, top, stepX, stepY }) {
  const cell = roundedRect(stepX - GAP, stepY - GAP, Math.min(stepX, stepY) / 4);
  return ({ from, firstRow }, index, day) =>
    cell(left + index * stepX, top + (firstRow + day - from) * stepY);
}
