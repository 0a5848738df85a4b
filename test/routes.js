import { readdirSync } from "node:fs";
import { join } from "node:path";

const ROUTES = readdirSync(join(__dirname, "../app"), { recursive: true })
  .filter((file) => file.endsWith(".js") && !file.endsWith("_layout.js"))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.js$|\.js$/g, "")}`);

/** A link to every route in `app/`. `idOf` is asked for a "habit", a "photo" and so on. */
export const everyLink = (date, idOf) =>
  ROUTES.map((route) =>
    route.replace("[date]", date).replace("[id]", () => idOf(route.split("/")[1])),
  );
