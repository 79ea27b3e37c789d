module.exports = require("@daylark/mobile/babel.config");
