import Svg, { Rect } from "react-native-svg";
import { MARK_SIZE, MARK_TILES } from "../../constants/mark";

export function Mark({ size = 28 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      {MARK_TILES.map((tile) => (
        <Rect key={tile.fill} {...tile} />
      ))}
    </Svg>
  );
}
