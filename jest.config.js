const transform = {
  "\\.m?[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"], caller: { platform: "ios" } }],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "rules",
      testEnvironment: "node",
      testMatch: ["<rootDir>/__tests__/**/*.test.js"],
      modulePathIgnorePatterns: ["<rootDir>/dist"],
      transform,
    },
    {
      displayName: "release",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/release/*.test.js"],
      transform,
    },
  ],
};
