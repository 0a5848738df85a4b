import { memo } from "react";
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";
import { useAppearance } from "../../context/appearance";
import { MAP_COLORS, font } from "../../design";
import { tilesAround, townsInView } from "../../domain/places/map";

// Its tip is at the origin.
const PIN = "M0 0C-4-6-12-12-12-21a12 12 0 0 1 24 0C12-12 4-6 0 0Z";
const PIN_HEAD = { left: -10, right: 10, top: -33, bottom: -10 };

const LINE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" };

const paintsOf = ({ land, water, border }) => ({
  land: { fill: land },
  rivers: { ...LINE, stroke: water, strokeWidth: 1.5 },
  lakes: { fill: water },
  borders: { ...LINE, stroke: border, strokeDasharray: "3 3" },
});

export const MapDrawing = memo(function MapDrawing({ world, lat, lng, width, height }) {
  const { colors, scheme } = useAppearance();
  const map = MAP_COLORS[scheme];
  const tiles = tilesAround({ lat, lng }, { width, height }).map((at) => ({
    ...at,
    ...world[at.key],
  }));

  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect width={width} height={height} fill={map.water} />
      {Object.entries(paintsOf(map)).map(([layer, paint]) => (
        <G key={layer} {...paint}>
          {tiles.map(
            ({ key, x, y, [layer]: path }) =>
              path && <Path key={key} d={path} transform={`translate(${x} ${y})`} />,
          )}
        </G>
      ))}
      <G transform={`translate(${width / 2} ${height / 2})`}>
        {townsInView(tiles, { width, height }, PIN_HEAD).map((town) => (
          <Town key={`${town.x} ${town.y}`} {...town} ink={colors.second} halo={map.land} />
        ))}
        <Path d={PIN} fill={colors.main} stroke={colors.onMain} strokeWidth={1.5} />
        <Circle cy={-21} r={4.5} fill={colors.onMain} />
      </G>
    </Svg>
  );
});

function Town({ name, x, y, ink, halo }) {
  const label = { x, y: y + 15, fontFamily: font.medium, fontSize: 11, textAnchor: "middle" };
  return (
    <>
      <Circle cx={x} cy={y} r={2} fill={ink} />
      <Text {...label} {...LINE} stroke={halo} strokeWidth={3}>
        {name}
      </Text>
      <Text {...label} fill={ink}>
        {name}
      </Text>
    </>
  );
}
