import type { Language } from "@/constants/i18n";
import { BANGLA_DIGITS, toBanglaDigits } from "@/constants/i18n/numerals";

export function toAsciiDigits(text: string): string {
  return text.replace(/[০-৯]/g, (digit) => String(BANGLA_DIGITS.indexOf(digit)));
}

export function localizeDigits(value: string | number, language: Language): string {
  return language === "bn" ? toBanglaDigits(value) : String(value);
}

// The last group has three digits, so a decimal comma ("12,5") is refused, not read as 125.
const TYPED_NUMBER_PATTERN = /^-?(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d+)?$|^-?\.\d+$/;

/**
 * Converts typed text in either digit script, with optional grouping commas, to a plain decimal
 * string. Returns null if `text` is not a number.
 */
export function parseDecimal(text: string): string | null {
  const asciiText = toAsciiDigits(text).trim();
  if (!TYPED_NUMBER_PATTERN.test(asciiText)) return null;
  return asciiText.replace(/,/g, "").replace(/^(-?)\./, "$10.");
}

/** Like `parseDecimal`, for values that are not money. */
export function parseNumber(text: string): number | null {
  const decimal = parseDecimal(text);
  return decimal === null ? null : Number(decimal);
}

/** Inserts lakh and crore separators into the integer part: "1234567.5" becomes "12,34,567.5". */
export function groupDigits(decimal: string): string {
  return decimal.replace(/\d+/, (integer) => integer.replace(/\B(?=(\d{2})*\d{3}$)/g, ","));
}
