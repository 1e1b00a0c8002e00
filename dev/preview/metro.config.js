const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.resolve(__dirname, "../..");

const config = getDefaultConfig(__dirname);
config.watchFolders = ["assets", "node_modules", "src"].map((name) =>
  path.join(repositoryRoot, name),
);

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, "src/global.css"),
  disableTypeScriptGeneration: true,
});
