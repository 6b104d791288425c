import rain from "@content/music/rain.m4a";

/** Ships with the app, so that there is music before any download. */
export const BUNDLED_TRACK = { fileKey: "rain.m4a", asset: rain };
