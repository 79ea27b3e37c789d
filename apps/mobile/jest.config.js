const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const UNCOMPILED = ["nativewind", "uuid", "p-limit", "yocto-queue", "d3-"];

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${UNCOMPILED.join("|")}|`),
    ),
  })),
};
