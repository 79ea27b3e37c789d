const app = require("@daylark/mobile/tailwind.config");

module.exports = {
  ...app,
  // With "media", NativeWind throws as the dev server injects the styles. The palette's own
  // media query follows the system either way.
  darkMode: "class",
  content: [...app.content, "./*.tsx", "./{browser,panel}/*.tsx"],
};
