const tenths = (length) => Math.round(length * 10) / 10;

/** Makes `(x, y) => path` for a rounded rectangle of one size. */
export function roundedRect(width, height, radius) {
  const r = tenths(Math.min(radius, width / 2, height / 2));
  const [w, h] = [tenths(width - 2 * r), tenths(height - 2 * r)];
  const corner = (dx, dy) => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const outline = `h${w}${corner(r, r)}v${h}${corner(-r, r)}h${-w}${corner(-r, -r)}v${-h}${corner(r, -r)}z`;
  return (x, y) => `M${tenths(x + r)} ${tenths(y)}${outline}`;
}

/** Makes `(x, y) => path` for a circle of one size, around that point. */
export function disc(radius) {
  const draw = roundedRect(2 * radius, 2 * radius, radius);
  return (x, y) => draw(x - radius, y - radius);
}

/** A path through `{ x, y }` spots. It breaks at each null. */
export const brokenLine = (spots) =>
  spots
    .map((spot, i) =>
      spot ? `${spots[i - 1] ? "L" : "M"}${tenths(spot.x)} ${tenths(spot.y)}` : "",
    )
    .join("");
