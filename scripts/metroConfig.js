const { getDefaultConfig } = require("expo/metro-config");

/** The bundler's settings that the release and the dev entry share. */
function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A module runs when it is first used, so the start pays only for what Today draws.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // The address is written into the code, and Metro's cache would carry it into the next build.
  config.cacheVersion += process.env.EXPO_PUBLIC_BACKUP_URL ?? "";
  return config;
}

module.exports = { metroConfigFor };
