const app = require("@daylark/mobile/tailwind.config");

module.exports = {
  ...app,
  content: [...app.content, "./*.tsx", "./{browser,panel}/*.tsx"],
};
