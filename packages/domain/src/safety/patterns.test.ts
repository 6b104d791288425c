import { expect, test } from "vitest";

import * as abuse from "./abuse-wording";
import { holds, readings, without } from "./patterns";
import * as selfHarm from "./self-harm-wording";
import * as signs from "./warning-signs";

const meets = (text, rule) => readings(text).some((words) => holds(words, rule));

test("a letter may lack its dots, unless the pattern has it as a capital", () => {
  expect(["öl", "ol"].map((text) => meets(text, "#öl#"))).toEqual([true, true]);
  expect(["öl", "ol"].map((text) => meets(text, "#Öl#"))).toEqual([true, false]);
  expect(meets("aş", "#as#")).toBe(false);
});

test("a rule can ask for other words, and for their absence", () => {
  const rule = { pattern: "#kalem#", with: "mavi", unless: "silgi" };
  const texts = ["kalem", "mavi kalem", "mavi kalem ve silgi"];
  expect(texts.map((text) => meets(text, rule))).toEqual([false, true, false]);
});

test("no pattern reaches across what was taken out", () => {
  expect(holds("bir iki dort", "bir~dort")).toBe(true);
  expect(holds(without("bir iki dort", ["iki"]), "bir~dort")).toBe(false);
});

test("no pattern repeats without a bound, so matching stays linear", () => {
  const patterns = JSON.stringify([abuse, selfHarm, signs], (key, value) =>
    key === "example" ? undefined : value,
  );
  expect(patterns).toContain("#kys#");
  expect(patterns.match(/.{0,20}(?:[*+]|\d,\})/g)).toBeNull();
});
