import { toAsciiDigits } from "@/utils/numbers";

/** Counts code points after trimming and NFC normalisation, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim().normalize("NFC")].length;
}

/** Removes differences of case, Unicode form and digit script. */
export function normalizeSearchText(text: string): string {
  return toAsciiDigits(text.trim().normalize("NFC")).toLowerCase();
}

/** Joins the non-empty parts of a metadata line: "Pothole · 120 m". */
export function joinMetadata(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
