import { toAsciiDigits } from "@/utils/numbers";

const WHITESPACE =
  "[\\t-\\r\\x1c-\\x20\\x85\\xa0\\u1680\\u2000-\\u200a\\u2028\\u2029\\u202f\\u205f\\u3000]";
const OUTER_WHITESPACE = new RegExp(`^${WHITESPACE}+|${WHITESPACE}+$`, "g");

/** Trims as the server's `str.strip` does. `trim` keeps U+001C..1F and U+0085, and removes U+FEFF. */
export function trimText(text: string): string {
  return text.replace(OUTER_WHITESPACE, "");
}

/** Counts code points after trimming and NFC normalisation, as the server does. */
export function countCharacters(text: string): number {
  return [...trimText(text).normalize("NFC")].length;
}

/** Removes differences of case, Unicode form and digit script. */
export function normalizeSearchText(text: string): string {
  return toAsciiDigits(text.trim().normalize("NFC")).toLowerCase();
}

/** Joins the non-empty parts of a metadata line: "Pothole · 120 m". */
export function joinMetadata(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
