module.exports = require("@daylark/mobile/metro.shared")(__dirname);
