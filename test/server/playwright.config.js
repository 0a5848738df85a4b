module.exports = {
  ...require("../../playwright.config"),
  testDir: ".",
  testMatch: "*.spec.js",
  outputDir: "../../test-results/server",
};
