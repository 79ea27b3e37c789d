const { appleTarget } = require("../../plugins/appleTarget");

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  ...appleTarget(config, "watch"),
  type: "watch-widget",
  name: "DaylarkComplication",
  bundleIdentifier: ".watch.complication",
});
