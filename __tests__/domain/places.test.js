import * as fc from "fast-check";
import TILES from "../../assets/map/tiles.json";
import { TILE_SIZE, tilesAround } from "../../domain/places/map";
import { placeName, placesMatching, placesNear } from "../../domain/places/place";
import { aLocation } from "../../test/records";

const namesNear = (fix, places) => placesNear(fix, places).map(({ name }) => name);

test("an unnamed fix shows as its coordinates", () => {
  expect(placeName(aLocation("", { lat: -33.86882, lng: 151.2093 }))).toBe(
    "33.8688° S, 151.2093° E",
  );
});

// At 60° north, 0.001° is 111.2 m northwards and 55.6 m eastwards.
test("a fix suggests the saved places within 150 m, nearest first", () => {
  const places = [
    aLocation("149 m north", { lat: 60.00134, lng: 10 }),
    aLocation("151 m north", { lat: 60.00136, lng: 10 }),
    aLocation("145 m east", { lat: 60, lng: 10.0026 }),
    aLocation("156 m east", { lat: 60, lng: 10.0028 }),
  ];
  expect(namesNear({ lat: 60, lng: 10 }, places)).toEqual(["145 m east", "149 m north"]);
});

test("the date line parts nothing, and a typed place is near nothing", () => {
  const places = [
    aLocation("Taveuni", { lat: -16.8, lng: -179.9995 }),
    aLocation("Typed", { lat: 0, lng: 0, manual: true }),
  ];
  expect(namesNear({ lat: -16.8, lng: 179.9995 }, places)).toEqual(["Taveuni"]);
  expect(namesNear({ lat: 0, lng: 0 }, places)).toEqual([]);
});

test("searching places ignores case and accents", () => {
  const places = [aLocation("Le Café"), aLocation("Office")];
  expect(placesMatching(places, " CAFE")).toEqual([places[0]]);
});

describe("the map", () => {
  const VIEW = { width: 720, height: 176 };

  test.each([
    ["Lisbon", 38.7223, -9.1393],
    ["Sydney", -33.8688, 151.2093],
    ["Reykjavík", 64.1466, -21.9426],
    ["Nairobi", -1.2921, 36.8219],
  ])("pins %s on the town of that name", (town, lat, lng) => {
    const isAtPin = (x, y) => Math.hypot(x - VIEW.width / 2, y - VIEW.height / 2) < 5;
    const pinned = tilesAround({ lat, lng }, VIEW).flatMap((tile) =>
      (TILES[tile.key]?.towns ?? []).filter(([, x, y]) => isAtPin(tile.x + x, tile.y + y)),
    );
    expect(pinned.map(([name]) => name)).toEqual([town]);
  });

  test("tiles fill the view anywhere, at the poles and the date line too", () => {
    const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
    const inView = (start, length) => Math.min(start + TILE_SIZE, length) - Math.max(start, 0);
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lng) => {
        const area = tilesAround({ lat, lng }, VIEW).reduce(
          (sum, { x, y }) => sum + inView(x, VIEW.width) * inView(y, VIEW.height),
          0,
        );
        expect(area).toBeCloseTo(VIEW.width * VIEW.height);
      }),
      { seed: 1 },
    );
  });
});
