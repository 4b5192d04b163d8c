module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  testMatch: ["**/__tests__/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  testTimeout: 180_000,
  moduleNameMapper: {
    "^expo-notifications/build/": "<rootDir>/test/fakes/expo-notifications",
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  transformIgnorePatterns: [
    "node_modules/(?!(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|uqr)",
  ],
};
