import { expect, test } from "vitest";

import { cleanFriendCode, findFriendCode, showFriendCode } from "./friend-code";

test.each([
  "K7PM2XQ9",
  " k7pm 2xq9\n",
  "K7PM–2XQ9",
  showFriendCode("K7PM2XQ9"),
  `Günbegün arkadaş kodum: ${showFriendCode("K7PM2XQ9")}`,
  `[06.01.2027 08:14] Örnek Ada: kodum ${showFriendCode("K7PM2XQ9")} ekle beni`,
])("finds the code in %j", (typed) => {
  expect(findFriendCode(typed)).toBe("K7PM2XQ9");
});

test.each(["", "K7PM2XQ", "K7PM-2XQ99", "kodunu atar mısın"])("finds none in %j", (typed) => {
  expect(findFriendCode(typed)).toBeNull();
});

test("a friend code is read as people type it", () => {
  expect(cleanFriendCode(" ab3ş-7k 9ü\n")).toBe("AB3S7K9U");
});
