const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repository = path.join(__dirname, "..");

/** Metro's settings for an Expo project in dev/ that holds only an entry point, and takes the app from above. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = ["assets", "domain", "node_modules", "src"].map((folder) => path.join(repository, folder));
  config.resolver.assetExts.push("wasm");
  return withNativeWind(config, require("../nativewind.config.cjs"));
};
