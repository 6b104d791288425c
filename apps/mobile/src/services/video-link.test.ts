import { Platform } from "react-native";

import { phone } from "@test/world";

import { openVideoLink } from "./video-link";

const CHANNEL = "https://www.youtube.com/@ornek";
const APP_LINK = Platform.OS === "ios" ? "youtube://www.youtube.com/@ornek" : CHANNEL;

test("a channel opens in the video app", async () => {
  await openVideoLink(CHANNEL);
  expect(phone.openUrl.mock.calls).toEqual([[APP_LINK]]);
});

test("without a video app, it opens in the browser", async () => {
  phone.openUrl.mockRejectedValueOnce(new Error("No app handles this address"));
  await openVideoLink(CHANNEL);
  expect(phone.openUrl.mock.calls).toEqual([[APP_LINK], [CHANNEL]]);
});
