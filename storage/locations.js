import { upsertRows } from "./sql";

const LOCATIONS = {
  table: "locations",
  key: ["id"],
  columns: ["id", "name", "lat", "lng", "manual"],
};

export const locationsQuery = { key: "locations", tables: ["locations"], read: readLocations };

export async function readLocations(db) {
  const rows = await db.all(`SELECT ${LOCATIONS.columns} FROM locations ORDER BY name, id`);
  return rows.map((row) => ({ ...row, manual: Boolean(row.manual) }));
}

export async function putLocations(tx, locations) {
  await upsertRows(tx, LOCATIONS, locations);
  tx.touch("locations");
}
