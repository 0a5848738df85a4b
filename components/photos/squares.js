/** How many squares of `about` that side fill a width, and their exact side. */
export function squaresAcross(width, { fewest, about, gap }) {
  const columns = Math.max(fewest, Math.floor(width / about));
  return { columns, side: Math.floor((width - gap * (columns - 1)) / columns) };
}
