import { countCharacters, normalizeSearchText } from "@/utils/text";

test("countCharacters counts code points after trimming and NFC normalisation", () => {
  expect(countCharacters("  e\u0301\u{1f6a7} ")).toBe(2);
});

test("countCharacters trims the control characters that the server trims", () => {
  expect(countCharacters("\u001c\u001d\u00a0a\u001e\u001f\u0085")).toBe(1);
});

test("countCharacters counts U+FEFF, which the server does not trim", () => {
  expect(countCharacters("\ufeffa")).toBe(2);
});

test("normalizeSearchText ignores case and digit script", () => {
  expect(normalizeSearchText(" Ward ১৯")).toBe("ward 19");
});

test("normalizeSearchText decomposes the precomposed Bangla letter RRA", () => {
  expect(normalizeSearchText("\u09dc")).toBe("\u09a1\u09bc");
});
