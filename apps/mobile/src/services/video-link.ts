import { openURL } from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

/** Android hands a web address to the app that owns it. On iOS the app's own scheme asks for it. */
const appLinkOf = (url: string): string =>
  Platform.OS === "ios" ? url.replace(/^https(?=:\/\/www\.youtube\.com\/)/, "youtube") : url;

/** Opens the video app, or a browser where there is none. */
export const openVideoLink = (url: string): Promise<unknown> =>
  openURL(appLinkOf(url)).catch(() => openBrowserAsync(url));
