import { readdirSync } from "node:fs";
import { join } from "node:path";

const APP = join(__dirname, "../../app");
const files = readdirSync(APP, { recursive: true }).filter((file) => file.endsWith(".js"));

/** What Metro makes of `require.context("./app")`. */
export const routeFiles = Object.assign((file) => require(join(APP, file)), {
  keys: () => files.map((file) => `./${file}`),
});

/** Every screen's path, such as "/habit/[id]/edit". */
export const ROUTES = files
  .filter((file) => !/_layout|\+not-found/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.js|\.js/g, "")}`);
