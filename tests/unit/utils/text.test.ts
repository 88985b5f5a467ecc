import { countCharacters, normalizeSearchText } from "@/utils/text";

test("countCharacters counts code points after trimming and NFC normalisation", () => {
  expect(countCharacters("  e\u0301\u{1f6a7} ")).toBe(2);
});

test("normalizeSearchText ignores case and digit script", () => {
  expect(normalizeSearchText(" Ward ১৯")).toBe("ward 19");
});

test("normalizeSearchText decomposes the precomposed Bangla letter RRA", () => {
  expect(normalizeSearchText("\u09dc")).toBe("\u09a1\u09bc");
});
