const tenths = (length) => Math.round(length * 10) / 10;

/**
 * Makes `(x, y) => path` for a rounded rectangle of one size. Many joined into one SVG path draw
 * far faster than a view each.
 */
export function roundedRect(width, height, radius) {
  const r = tenths(Math.min(radius, width / 2, height / 2));
  const [w, h] = [tenths(width - 2 * r), tenths(height - 2 * r)];
  const corner = (dx, dy) => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const outline = `h${w}${corner(r, r)}v${h}${corner(-r, r)}h${-w}${corner(-r, -r)}v${-h}${corner(r, -r)}z`;
  return (x, y) => `M${tenths(x + r)} ${tenths(y)}${outline}`;
}
