import Constants from "expo-constants";

const configured: unknown = Constants.expoConfig?.extra?.apiUrl;

/** The server's address, from `API_URL` at build time. Empty when the build was given none. */
export const API_URL = typeof configured === "string" ? configured.replace(/\/$/, "") : "";
