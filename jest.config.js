const SUPPORT = "<rootDir>/test/screens/support";
const SHIPPED_AS_SOURCE = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@shopify/flash-list",
];

const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/test/screens"],
  testMatch: [`<rootDir>/test/screens/${testMatch}`],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        caller: { name: "metro", bundler: "metro", platform },
        plugins: ["./test/screens/support/requireContext.cjs"],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE.join("|")})`, "/react-native-reanimated/plugin/"],
  moduleNameMapper: { "\\.css$": `${SUPPORT}/noStyles.js`, "^@/(.*)": "<rootDir>/src/$1" },
  setupFilesAfterEnv: [`${SUPPORT}/setup.js`],
});

export default {
  // With a cold cache, the first test also transforms all of React Native.
  testTimeout: 300_000,
  projects: [project("android", "**/*.test.{js,jsx}"), project("ios", "phone/*.test.{js,jsx}")],
};
