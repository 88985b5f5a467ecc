import fc from "fast-check";

import { groupDigits, localizeDigits, parseDecimal, parseNumber } from "@/utils/numbers";

test.each([
  ["১২৩", "123"],
  ["১2৩.৫০", "123.50"],
  ["৬,০০,০০০", "600000"],
  ["1,234,567.89", "1234567.89"],
  [" -7 ", "-7"],
  [".5", "0.5"],
  ["-.5", "-0.5"],
  ["99999999999999999.99", "99999999999999999.99"],
])("parseDecimal reads %j as %j", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(["", " ", "-", "12,5", ",100", "1.2.3", "1e5", "0x10", "Infinity", "12 m"])(
  "parseDecimal refuses %j",
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test("parseNumber reads a Bangla zero as 0", () => {
  expect(parseNumber("০")).toBe(0);
});

test("parseNumber returns null, not 0, for empty text", () => {
  expect(parseNumber("")).toBeNull();
});

test("groupDigits leaves the fraction ungrouped", () => {
  expect(groupDigits("1234567.12345")).toBe("12,34,567.12345");
});

test("parseNumber reads back every grouped Bangla integer", () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), (value) => {
      expect(parseNumber(localizeDigits(groupDigits(String(value)), "bn"))).toBe(value);
    }),
    { seed: 1 },
  );
});
