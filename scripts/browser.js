// What the browser tests and the benchmark share: where Chromium is, and a server for the export.
const { existsSync } = require("node:fs");
const { createServer } = require("node:http");
const { delimiter, join } = require("node:path");
const sirv = require("sirv");

const BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function chromiumOptions() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    BROWSER_NAMES.map((name) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}

/** Serves a web export on a free loopback port. Resolves to `{ url, close }`. */
async function serveExport(folder = join(__dirname, "../dist/dev")) {
  const server = createServer(sirv(folder, { single: true, etag: true }));
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

module.exports = { chromiumOptions, serveExport };
