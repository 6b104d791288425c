import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  type ConfigPlugin,
} from "expo/config-plugins";

/** The template's debug manifest overrides this, so a debug build still reaches a local server. */
const withAndroidHttps: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:usesCleartextTraffic"] = "false";
    return mod;
  });

/** Debug and release share one Info.plist, and a debug build loads its code from the local network. */
const withIosHttps: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    };
    return mod;
  });

export const withHttpsOnly: ConfigPlugin = (config) => withIosHttps(withAndroidHttps(config));
