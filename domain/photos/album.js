/**
 * Lays photos that are in date order out as a list: for each month a heading `{ date, count }`,
 * then its rows. A row is the span `{ start, end }` of `photos` that it shows.
 */
export function albumRows(photos, columns) {
  const rows = [];
  for (let first = 0, next = 0; first < photos.length; first = next) {
    const date = photos[first].entryDate;
    const month = date.slice(0, 7);
    while (photos[next]?.entryDate.startsWith(month)) next++;
    rows.push({ type: "month", key: month, date, count: next - first });
    for (let start = first; start < next; start += columns) {
      const end = Math.min(start + columns, next);
      rows.push({ type: "photos", key: `${month} ${start - first}`, start, end });
    }
  }
  return rows;
}
