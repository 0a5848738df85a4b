const babelFor = (platform, plugins = []) => ({
  "\\.m?[jt]sx?$": [
    "babel-jest",
    { presets: ["babel-preset-expo"], plugins, caller: { platform } },
  ],
});
const transform = babelFor("ios");
// This library comes only as an ES module.
const transformIgnorePatterns = ["/node_modules/(?!image-dimensions/)"];

/** The release entry, with React Native's own code for that platform. */
const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/phone/*.test.js"],
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/phone/nativeSide.js"],
  transform: babelFor(platform, [require.resolve("./test/phone/requireContextPlugin")]),
  transformIgnorePatterns: [
    "/node_modules/(?!.*(native|expo|navigation|flash-list|gorhom|image-dimensions))",
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "rules",
      testEnvironment: "node",
      testMatch: ["<rootDir>/__tests__/**/*.test.js"],
      modulePathIgnorePatterns: ["<rootDir>/dist"],
      transform,
      transformIgnorePatterns,
    },
    phoneProject("ios"),
    phoneProject("android"),
    {
      displayName: "server",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/server/*.test.js"],
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: "release",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/release/*.test.js"],
      transform,
    },
  ],
};
