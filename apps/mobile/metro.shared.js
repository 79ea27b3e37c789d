const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, "src/theme/global.css"),
    // NativeWind's default of 14 would draw phones 12.5% smaller than the browser.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
