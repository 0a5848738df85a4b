import { moodOf } from "./moods";

export const MARK_SIZE = 27;

const tile = (x, y, rx, rating) => ({
  x,
  y,
  rx,
  width: 12,
  height: 12,
  fill: moodOf(rating).color,
});

/** Dayhue's mark, as SVG rectangles: four days, one of them the sun. */
export const MARK_TILES = [
  tile(0, 0, 3.5, 3),
  tile(15, 0, 6, 5),
  tile(0, 15, 3.5, 7),
  tile(15, 15, 3.5, 9),
];
