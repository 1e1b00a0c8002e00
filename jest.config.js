const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "@sentry/react-native",
  "standard-navigation",
  "@shopify/flash-list",
  "immer",
  "react-redux",
  "@reduxjs",
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/tests"],
    testMatch: ["**/*.test.js"],
    testPathIgnorePatterns: ["<rootDir>/tests/native-config/"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.js"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/tests/support/empty-module.js",
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@tests/(.*)$": "<rootDir>/tests/$1",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  // The first screen test of a run also pays for transpiling the app.
  testTimeout: 120_000,
  // A worker keeps the modules of each test file that it has run.
  workerIdleMemoryLimit: "1GB",
  projects: [
    createPhoneProject("ios"),
    createPhoneProject("android"),
    {
      displayName: "native-config",
      roots: ["<rootDir>/tests/native-config"],
      testEnvironment: "node",
      transform: {},
    },
  ],
};
