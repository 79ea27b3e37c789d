const ES_MODULES = "lucide-react-native|uuid|p-limit|yocto-queue|d3-";

function projectFor(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform, transformIgnorePatterns } = require(
    `${preset}/jest-preset`,
  );
  return {
    preset,
    roots: ["<rootDir>/test"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    // Metro compiles these packages and .mjs files; the preset leaves them out.
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULES}|`),
    ),
  };
}

/** @type {import("jest").Config} */
module.exports = {
  // With a cold cache, the entry's test compiles the whole app.
  testTimeout: 180_000,
  projects: ["ios", "android"].map(projectFor),
};
