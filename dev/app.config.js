const { getConfig } = require("expo/config");
const path = require("node:path");

const { exp } = getConfig(path.dirname(__dirname), { skipPlugins: true, isPublicConfig: true });

module.exports = { ...exp, platforms: ["ios", "android"] };
