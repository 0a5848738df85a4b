const release = require("../app.config");

module.exports = {
  ...release,
  icon: "../assets/icon.png",
  platforms: [...release.platforms, "web"],
  web: { bundler: "metro", output: "single", favicon: require.resolve("../assets/mark.png") },
};
