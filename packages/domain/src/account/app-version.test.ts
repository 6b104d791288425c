import { expect, test } from "vitest";

import { isOlder } from "./app-version";

test.each([
  ["0.2.0", "0.2.1", true],
  ["0.9.0", "0.10.0", true],
  ["0.2.0", "1", true],
  ["0.2.0", "0.2.0", false],
  ["1.0.0", "0.11.4", false],
  ["0.2.0", "soon", false],
])("%s is older than %s: %s", (version, than, expected) => {
  expect(isOlder(version, than)).toBe(expected);
});
