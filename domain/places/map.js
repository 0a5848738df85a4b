// The map is the world in Mercator's projection, at one scale, cut into square tiles.
// Positions are in screen points, from its north-west corner.
import { toRadians } from "./place";

export const TILE_ZOOM = 5;
export const TILES_ACROSS = 2 ** TILE_ZOOM;
export const TILE_SIZE = 768;
const WORLD_SIZE = TILES_ACROSS * TILE_SIZE;
const FARTHEST_LATITUDE = 85;

export function pointOf({ lat, lng }) {
  const shownLat = Math.max(-FARTHEST_LATITUDE, Math.min(FARTHEST_LATITUDE, lat));
  const northward = Math.asinh(Math.tan(toRadians(shownLat))) / (2 * Math.PI);
  return { x: (0.5 + lng / 360) * WORLD_SIZE, y: (0.5 - northward) * WORLD_SIZE };
}

const tileAt = (position) => Math.floor(position / TILE_SIZE);

/** Columns wrap around at the date line. */
export const tileKey = (column, row) => `${(column + TILES_ACROSS) % TILES_ACROSS}/${row}`;

/** The tiles under a view that is centred on the place, each with its corner in that view. */
export function tilesAround(place, { width, height }) {
  const { x, y } = pointOf(place);
  const [left, top] = [x - width / 2, y - height / 2];
  const tiles = [];
  for (let row = tileAt(top); row <= tileAt(top + height); row++) {
    for (let column = tileAt(left); column <= tileAt(left + width); column++) {
      tiles.push({
        key: tileKey(column, row),
        x: column * TILE_SIZE - left,
        y: row * TILE_SIZE - top,
      });
    }
  }
  return tiles;
}

const LETTER_WIDTH = 6.5;

/** About the room that a town takes: its dot, with its name centred underneath. */
export function boxOfTown({ name, x, y }) {
  const reach = (name.length * LETTER_WIDTH) / 2 + 4;
  return { left: x - reach, right: x + reach, top: y - 4, bottom: y + 20 };
}

export const boxesMeet = (a, b, gap = 0) =>
  a.left < b.right + gap &&
  b.left < a.right + gap &&
  a.top < b.bottom + gap &&
  b.top < a.bottom + gap;

/** The towns whose whole name fits, clear of the pin, placed from the middle of the view. */
export function townsInView(tiles, { width, height }, pinBox) {
  const [across, down] = [width / 2, height / 2];
  const fits = (box) =>
    box.left > -across && box.right < across && box.top > -down && box.bottom < down;
  return tiles
    .flatMap(({ towns = [], ...tile }) =>
      towns.map(([name, x, y]) => ({ name, x: tile.x + x - across, y: tile.y + y - down })),
    )
    .filter((town) => fits(boxOfTown(town)) && !boxesMeet(boxOfTown(town), pinBox));
}
