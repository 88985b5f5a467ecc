const PACKAGES_TO_TRANSFORM = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "@gorhom",
  "nanoid",
  "supercluster",
  "kdbush",
];

const sharedConfig = {
  // dev/ has a second package.json, and server/ holds a virtual environment.
  modulePathIgnorePatterns: ["<rootDir>/(\\.local|dist|server)/", "<rootDir>/dev/package.json"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!${PACKAGES_TO_TRANSFORM.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    testMatch: [
      "<rootDir>/tests/screens/**/*.test.ts?(x)",
      "<rootDir>/tests/unit/platform/**/*.test.ts",
      "<rootDir>/tests/unit/**/*.test.tsx",
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/setup-common.ts",
      "<rootDir>/tests/support/setup-native-modules.ts",
    ],
  };
}

module.exports = {
  // The first render in a file loads, and on a cold cache transforms, React Native's lazy modules.
  testTimeout: 60_000,
  // Each test file leaks its copy of React Native into the worker.
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...sharedConfig,
      displayName: "unit",
      testMatch: ["<rootDir>/tests/unit/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/tests/unit/platform/"],
      setupFilesAfterEnv: ["<rootDir>/tests/support/setup-common.ts"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
