const { Buffer } = require("node:buffer");
const path = require("node:path");

/**
 * Stands in for NativeWind's Metro transformer. That one compiles an empty stylesheet and pastes the
 * styles into the printed code. Tree shaking prints the code again, and the app ships unstyled.
 */
exports.transform = async (config, projectRoot, filename, data, options) => {
  const { transform } = require(config.cssInterop_transformerPath);
  const isPhoneStyles =
    path.dirname(filename) === config.cssInterop_outputDirectory && filename.endsWith(".js");
  if (!isPhoneStyles) return transform(config, projectRoot, filename, data, options);

  // Whenever Metro starts, NativeWind empties this file, also under a build that is running.
  if (data.length === 0) {
    throw new Error("Another Expo command emptied the styles. Let it finish, then build again.");
  }
  const source = `import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
injectData(${data});`;
  return transform(config, projectRoot, filename, Buffer.from(source), options);
};
