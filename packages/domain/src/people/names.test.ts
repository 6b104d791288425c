import { expect, test } from "vitest";

import { isSameName, passesForStaff, REMOVED_NAME } from "./names";

test.each([
  "Moderatör",
  "MODERATOR Ali",
  "m o d e r a t ö r",
  "M0derat0r",
  "Мoderаtör",
  "Mod\u200Beratör",
  "Günbegün Ekibi",
  "Admin",
  "admin123",
  "Mod Ayşe",
  "Site Yöneticisi",
  "Destek Ekibi",
])("%s passes for staff", (name) => expect(passesForStaff(name)).toBe(true));

test.each([
  "Ayşe",
  "Selin Öğretmen",
  "Badminton Ece",
  "Moda",
  "Sistemli Çalışan",
  "Günay",
  REMOVED_NAME,
])("%s is an ordinary name", (name) => expect(passesForStaff(name)).toBe(false));

test("a name stays the same under capitals, spaces and look-alikes", () => {
  expect(isSameName("Kaba Ad", "k4baa_AD")).toBe(true);
  expect(isSameName("Kaba Ad", "Uslu Ad")).toBe(false);
  expect(isSameName("🌞", "📚")).toBe(false);
});
