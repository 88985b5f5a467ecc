const { getConfig } = require("expo/config");
const path = require("node:path");

const { exp } = getConfig(path.dirname(__dirname), { skipPlugins: true, isPublicConfig: true });

// The icon paths are relative to the root, and only a native build uses them.
module.exports = { ...exp, icon: undefined, android: { ...exp.android, adaptiveIcon: undefined } };
