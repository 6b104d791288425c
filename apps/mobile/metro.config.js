require("tsx/cjs");

const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const { withLeanLibraries } = require("./plugins/lean/with-lean-libraries");

const config = getDefaultConfig(__dirname);

config.watchFolders.push(path.resolve(__dirname, "../../content"));

// A module runs when it is first used, so the start pays for Home alone.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withLeanLibraries(
  withNativeWind(config, {
    input: "./src/global.css",
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  }),
);
