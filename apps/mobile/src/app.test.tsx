import { screen } from "@testing-library/react-native";

import { fill, openApp, press, restartApp, server } from "@test/app";

test("a new student signs in and stays signed in", async () => {
  await openApp({ user: null });
  await fill("E-posta", " YENI@Example.org ");
  await press("Kod gönder");
  await fill("Giriş kodu", "000000");
  await fill("Adın", "Örnek Işıl");
  await press("Başlayalım");
  expect(screen.getByRole("tab", { name: "Ana Sayfa" })).toBeOnTheScreen();
  await restartApp();
  expect(screen.getByRole("tab", { name: "Ana Sayfa" })).toBeOnTheScreen();
});
test("breathing", async () => {
  await openApp({ path: "breathing" });
  expect(screen.getByRole("button", { name: "Geri" })).toBeOnTheScreen();
});
test("again", async () => {
  await openApp();
  expect(screen.getByRole("tab", { name: "Ana Sayfa" })).toBeOnTheScreen();
});
