import { upsertRows } from "./sql";

const LOCATIONS = {
  table: "locations",
  key: ["id"],
  columns: ["id", "name", "lat", "lng", "manual"],
};

export const locationsQuery = { key: "locations", tables: ["locations"], read: readLocations };

/** Every place with its number of `days`, the most used first. */
export const placeUsesQuery = {
  key: "place uses",
  tables: ["locations", "entries"],
  async read(db) {
    const rows = await db.all(
      `SELECT ${LOCATIONS.columns},
         (SELECT count(*) FROM entries WHERE locationId = locations.id) AS days
       FROM locations ORDER BY days DESC, name, id`,
    );
    return rows.map(locationOf);
  },
};

export async function readLocations(db) {
  const rows = await db.all(`SELECT ${LOCATIONS.columns} FROM locations ORDER BY name, id`);
  return rows.map(locationOf);
}

const locationOf = (row) => ({ ...row, manual: Boolean(row.manual) });

export async function putLocations(tx, locations) {
  await upsertRows(tx, LOCATIONS, locations);
  tx.touch("locations");
}

export async function moveDays(tx, fromId, toId) {
  await tx.run("UPDATE entries SET locationId = ? WHERE locationId = ?", [toId, fromId]);
  tx.touch("entries");
}

export async function deleteLocation(tx, id) {
  await tx.run("DELETE FROM locations WHERE id = ?", [id]);
  tx.touch("locations");
  tx.touch("entries");
}

/** Coordinates that were taken off their last day, and never named, are not kept. */
export async function forgetIfUnnamedAndUnused(tx, id) {
  const { changes } = await tx.run(
    `DELETE FROM locations
     WHERE id = ?1 AND name = '' AND NOT EXISTS (SELECT 1 FROM entries WHERE locationId = ?1)`,
    [id],
  );
  if (changes > 0) tx.touch("locations");
}
