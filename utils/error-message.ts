import type { Strings } from "@/constants/i18n";

type ErrorParams = Record<string, unknown>;

/** A sentence, or a function of the error's `params` for a sentence that names values. */
type ErrorTranslation = string | ((params: ErrorParams) => string);

/** Returns the user's sentence for an API error code, or a general one for an unknown code. */
export function translateErrorCode(
  code: string | null | undefined,
  strings: Strings,
  params: ErrorParams = {},
): string {
  const translations = new Map<string, ErrorTranslation>(Object.entries(strings.errors));
  const translation = translations.get(code ?? "unknown") ?? strings.errors.unknown;
  return typeof translation === "string" ? translation : translation(params);
}

/** Like `translateErrorCode`, for any thrown value. */
export function getErrorMessage(error: unknown, strings: Strings): string {
  if (!(error instanceof Error && "code" in error)) return strings.errors.unknown;
  const params = "params" in error && error.params instanceof Object ? { ...error.params } : {};
  return translateErrorCode(String(error.code), strings, params);
}
