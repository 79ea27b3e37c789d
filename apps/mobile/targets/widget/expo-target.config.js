const { appleTarget } = require("../../plugins/appleTarget");

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  ...appleTarget(config, "phone"),
  type: "widget",
  name: "DaylarkWidget",
  bundleIdentifier: ".widget",
});
