import { screen } from "@testing-library/react-native";

import { fill, openApp, phone, press, restartApp, wait } from "@test/app";

const path = "diary/2027-01-05";
const editor = () => screen.queryByLabelText("Günlük yazısı");

test("an entry that could not be read cannot be typed over", async () => {
  await openApp({ path });
  await fill("Günlük yazısı", "Dünden kalan");
  phone.storage.throwOnce("read", path);
  await restartApp({ at: "2027-02-06 09:00", path });
  expect(editor()).toBeNull();
  await press("Yeniden dene");
  expect(editor()).toHaveDisplayValue("Dünden kalan");
});

test("text typed while the storage is full is kept, and written once there is room", async () => {
  await openApp({ path });
  phone.storage.isFull = true;
  await fill("Günlük yazısı", "Yer kalmamış");
  expect(screen.getByText(/telefona yazılamadı/)).toBeOnTheScreen();
  phone.storage.isFull = false;
  await press("Yeniden dene");
  await wait();
  await restartApp({ path });
  expect(editor()).toHaveDisplayValue("Yer kalmamış");
});

test("a mood and a text do not replace each other", async () => {
  await openApp({ path });
  await press("Keyifsiz", "radio");
  await fill("Günlük yazısı", "Uzun bir gün");
  expect(screen.getByRole("radio", { name: "Keyifsiz" })).toBeChecked();
  await press("Keyifsiz", "radio");
  await restartApp({ path: "diary" });
  expect(screen.getByRole("button", { name: "Dün, Taslak, Uzun bir gün" })).toBeOnTheScreen();
});
