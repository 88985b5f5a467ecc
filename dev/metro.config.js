const { getDefaultConfig } = require("expo/metro-config");
const { readFileSync } = require("node:fs");
const path = require("node:path");

const rootDirectory = path.dirname(__dirname);
const { DEMO_DATA_DIRECTORY } = process.env;

/** Files that the browser preview needs from outside dev/public, by URL path. */
const PREVIEW_FILES = {
  "/leaflet.css": ["text/css", require.resolve("leaflet/dist/leaflet.css")],
  "/icons.ttf": [
    "font/ttf",
    require.resolve("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf"),
  ],
  "/roads.geojson": [
    "application/geo+json",
    DEMO_DATA_DIRECTORY
      ? path.resolve(DEMO_DATA_DIRECTORY, "geography/dhaka_major_roads.geojson")
      : path.join(__dirname, "public/empty.geojson"),
  ],
};

const config = getDefaultConfig(__dirname);

config.watchFolders = [rootDirectory];
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${rootDirectory}/(server|\\.local|\\.git|android|ios)(/|$)`),
];
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) => {
  if (!Object.hasOwn(PREVIEW_FILES, request.url)) return metroMiddleware(request, response, next);
  const [contentType, filePath] = PREVIEW_FILES[request.url];
  response.setHeader("Content-Type", contentType).end(readFileSync(filePath));
};

module.exports = config;
