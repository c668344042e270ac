const ES_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "immer",
  "@reduxjs",
  "cmu-pronouncing-dictionary",
  "unicode-segmenter",
  "yaml",
];

const shared = {
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES.join("|")})`],
  modulePathIgnorePatterns: ["<rootDir>/studio", "<rootDir>/dist", "<rootDir>/dev/dist"],
};

module.exports = {
  projects: [
    {
      ...shared,
      displayName: "rules",
      testMatch: ["**/__tests__/*.test.ts", "<rootDir>/test/bank/*.test.ts", "!**/device/phone/**"],
    },
    ...["ios", "android"].map((platform) => ({
      ...shared,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ["<rootDir>/device/phone/__tests__/*.test.ts"],
    })),
  ],
};

// A zone with daylight saving, so that the rules about days are tested across a clock change.
process.env.TZ = "America/New_York";
