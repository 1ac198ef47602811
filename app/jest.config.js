const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify",
  "toastify-react-native",
  "any-ascii",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/**/*.test.{ts,tsx}"],
  testEnvironment: "<rootDir>/tests/support/environment.js",
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
  modulePaths: ["<rootDir>"],
  modulePathIgnorePatterns: ["<rootDir>/.expo"],
  moduleNameMapper: { "\\.svg$": "<rootDir>/tests/support/glyph.ts" },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
  cacheDirectory: "<rootDir>/.expo/jest",
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 90_000 };
