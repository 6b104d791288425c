import { expect, test } from "vitest";

import { networkHash } from "./network";

test.each([
  ["2001:db8:1:2::1", "2001:0db8:1:2:ffff::9", true],
  ["2001:db8:1:2::1", "2001:db8:1:3::1", false],
  ["192.0.2.1", "::ffff:192.0.2.1", true],
  ["::ffff:192.0.2.1", "::ffff:192.0.2.2", false],
  ["unknown", "192.0.2.1", false],
])("%s and %s share a limit: %s", (one, other, isShared) => {
  expect(networkHash(one) === networkHash(other)).toBe(isShared);
});
