import fc from "fast-check";
import { expect, test } from "vitest";

import { cases } from "./cases";
import { sharesContactDetails } from "./contact-details";

test.each(cases("contact-match"))("refuses: %s", (text) => {
  expect(sharesContactDetails(text)).toBe(true);
  expect(sharesContactDetails(text.toLocaleUpperCase("tr"))).toBe(true);
});

test.each(cases("contact-no-match"))("lets pass: %s", (text) => {
  expect(sharesContactDetails(text)).toBe(false);
});

test("refuses a mobile number in any usual layout, inside a maths question too", () => {
  const number = fc.stringMatching(/^5[345]\d{8}$/);
  const trunk = fc.constantFrom("0", "0 ", "+90", "+90 ");
  const gap = fc.constantFrom("", " ", "-", ".", " - ", "\u00A0");
  fc.assert(
    fc.property(number, trunk, gap, (digits, prefix, between) => {
      const groups = [digits.slice(0, 3), digits.slice(3, 6), digits.slice(6, 8), digits.slice(8)];
      return sharesContactDetails(`x = 3 ise cevap kaç? ${prefix}${groups.join(between)}`);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("lets any numbers pass in a maths question", () => {
  const numbers = fc.array(
    fc.oneof(fc.integer({ min: 1, max: 600 }), fc.integer({ min: 5.3e9, max: 5.6e9 })),
    { minLength: 1, maxLength: 8 },
  );
  const gap = fc.constantFrom(" ", ", ", " + ", "-", "*", "/");
  const question = fc.constantFrom("sayılarının toplamı nedir", "kaç eder", "= ?");
  fc.assert(
    fc.property(numbers, gap, question, (terms, between, ending) => {
      return !sharesContactDetails(`${terms.join(between)} ${ending}`);
    }),
    { seed: 1, numRuns: 500 },
  );
});
