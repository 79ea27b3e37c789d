const { appleTarget } = require("../../plugins/appleTarget");

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  ...appleTarget(config, "watch"),
  type: "watch",
  name: "DaylarkWatch",
  bundleIdentifier: ".watch",
  icon: "../../assets/icon.png",
});
