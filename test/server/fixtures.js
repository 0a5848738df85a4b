import { request as forward } from "node:http";
import { join } from "node:path";
import { pipeline } from "node:stream";
import { exportHandler, serve } from "../../scripts/browser";
import { test as base } from "../browser/fixtures";
import { createDatabase } from "./harness";

export { expect } from "../browser/fixtures";

// The export that scripts/testServer.mjs builds, and the address that it is built with.
const EXPORT = join(__dirname, "../../dist/with-server");
const ADDRESS = "/backup-server";

/** The app's site, which passes calls on to the server as a proxy in front of it would. */
function siteOf(server) {
  const serveFile = exportHandler(EXPORT);
  return (request, response) => {
    const { url, method, headers } = request;
    if (!url.startsWith(ADDRESS)) return serveFile(request, response);
    const passed = forward(server.url + url.slice(ADDRESS.length), { method, headers }, (answer) =>
      pipeline(answer, response.writeHead(answer.statusCode, answer.headers), () => {}),
    );
    request.pipe(passed.on("error", () => response.destroy()));
  };
}

export const test = base.extend({
  async database({ browserName: _ }, provide) {
    const database = await createDatabase();
    await provide(database);
    await database.drop();
  },
  server: async ({ database }, provide) => provide(await database.startServer()),
  async baseURL({ server }, provide) {
    const site = await serve(siteOf(server));
    await provide(site.url);
    site.close();
  },
});
