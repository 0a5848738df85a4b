const { getDefaultConfig } = require("expo/metro-config");

/** The bundler's settings that the release and the dev entry share. */
function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module runs when it is first used, so the start pays only for what Today draws.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { metroConfigFor };
