const transform = {
  "\\.m?[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"], caller: { platform: "ios" } }],
};
// This library comes only as an ES module.
const transformIgnorePatterns = ["/node_modules/(?!image-dimensions/)"];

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
