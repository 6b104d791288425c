import { expect, test } from "vitest";

import { confirmsDeletion } from "./deletion";

test.each(["SİL", "SIL", "sil", "sıl", " Sil ", "SI\u0307L"])("%j confirms a deletion", (typed) => {
  expect(confirmsDeletion(typed)).toBe(true);
});

test.each(["", "silme", "s il", "evet"])("%j does not", (typed) => {
  expect(confirmsDeletion(typed)).toBe(false);
});
