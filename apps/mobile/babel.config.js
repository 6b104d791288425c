const WITH_CLASSES = [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"];

// Only the app's own code has classes. NativeWind would wrap each view of every library too.
module.exports = (api) => ({
  presets: api.caller((caller) => caller?.isNodeModule) ? ["babel-preset-expo"] : WITH_CLASSES,
});
