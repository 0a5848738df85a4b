const { dirname } = require("node:path");
const { metroConfigFor } = require("../scripts/metroConfig");

const config = metroConfigFor(__dirname);
config.watchFolders = [dirname(__dirname)];
// SQLite runs as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
