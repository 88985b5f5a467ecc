import type { Strings } from "@/constants/i18n";

/** Returns the user's sentence for an API error code, or a general one for an unknown code. */
export function translateErrorCode(code: string | null | undefined, strings: Strings): string {
  const entry = Object.entries(strings.errors).find(([knownCode]) => knownCode === code);
  return entry?.[1] ?? strings.errors.unknown;
}

/** Like `translateErrorCode`, for any thrown value. */
export function getErrorMessage(error: unknown, strings: Strings): string {
  const hasCode = error instanceof Error && "code" in error;
  return translateErrorCode(hasCode ? String(error.code) : null, strings);
}
