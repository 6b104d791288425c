// Expo compiles only this file; tsx lets it import other TypeScript.
import "tsx/cjs";

import { APP_NAME } from "@gunbegun/domain/brand";
import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { apiUrl } from "./plugins/api-url";
import { BLOCKED_PERMISSIONS, PERMISSIONS } from "./plugins/permissions";
import { withHttpsOnly } from "./plugins/with-https-only";
import { withPrivateStorage } from "./plugins/with-private-storage";

const APP_ID = "app.gunbegun";
/** The stores want a higher number with every upload. */
const BUILD_NUMBER = 1;
const [WHITE, BLACK, AMBER] = ["#FFFFFF", "#000000", "#FFAB00"];

const asset = (name: string) => `./src/assets/${name}.png`;

const config: ExpoConfig = {
  name: APP_NAME,
  slug: "gunbegun",
  scheme: "gunbegun",
  version,
  userInterfaceStyle: "automatic",
  primaryColor: AMBER,
  icon: asset("icon"),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    icon: { light: asset("icon"), dark: asset("icon-dark"), tinted: asset("icon-tinted") },
    // A round's alert has to come through Focus, which is how students study.
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: "tr",
      // The share sheet's "Save Image" needs this text. It gives no access to the photos.
      NSPhotoLibraryAddUsageDescription: "Seçtiğin sözün resmini fotoğraflarına kaydetmek için.",
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: asset("adaptive-icon"),
      monochromeImage: asset("monochrome-icon"),
      backgroundColor: BLACK,
    },
    permissions: PERMISSIONS,
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  web: { bundler: "metro", output: "single", lang: "tr", favicon: asset("favicon") },
  plugins: [
    [
      "expo-audio",
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    "expo-background-task",
    [
      "expo-notifications",
      { icon: asset("notification-icon"), color: AMBER, enableRemoteNotifications: false },
    ],
    // Its own backup rules would allow a backup of everything but the tokens.
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        imageWidth: 160,
        image: asset("splash-light"),
        backgroundColor: WHITE,
        dark: { image: asset("splash-dark"), backgroundColor: BLACK },
      },
    ],
  ],
  experiments: { baseUrl: "/app", reactCompiler: true },
  extra: { apiUrl: apiUrl(process.env.API_URL, process.argv) },
};

export default withHttpsOnly(withPrivateStorage(config));
