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

/** Answers with `handle` on a free loopback port. Resolves to `{ url, close }`. */
async function serve(handle) {
  const server = createServer(handle);
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

const exportHandler = (folder) => sirv(folder, { single: true, etag: true });

const serveExport = (folder = join(__dirname, "../dist/dev")) => serve(exportHandler(folder));

module.exports = { chromiumOptions, exportHandler, serve, serveExport };
