import { Path } from "react-native-svg";

/** Draws `[color, path]` pairs as one SVG path a colour, which is far faster than one a shape. */
export function ColoredShapes({ shapes, ...paint }) {
  const paths = {};
  for (const [color, path] of shapes) paths[color] = (paths[color] ?? "") + path;
  return Object.entries(paths).map(([color, path]) => (
    <Path key={color} d={path} fill={color} {...paint} />
  ));
}
