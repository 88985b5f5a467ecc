/** Maps a field name to the codes of its errors. */
export type FieldErrors = Record<string, string[]>;

/** Failures that have no API error body. Their `status` is 0. */
export type ClientErrorCode = "offline" | "timeout" | "invalid_response" | "not_signed_in";

interface ApiErrorDetails {
  status: number;
  code: string;
  fields?: FieldErrors;
  params?: Record<string, unknown>;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number;
  readonly code: string;
  readonly fields: FieldErrors;
  /** Values for the translated message, such as a limit. */
  readonly params: Record<string, unknown>;
  readonly retryAfterMs: number;

  // The message omits the URL and `detail`, which can hold coordinates or user text.
  constructor({ status, code, fields = {}, params = {}, retryAfterMs = 0 }: ApiErrorDetails) {
    super(`API request failed with code=${code}, status=${status}`);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.params = params;
    this.retryAfterMs = retryAfterMs;
  }

  /** True when the same request can succeed later. */
  get isTransient(): boolean {
    if (this.status === 0) return this.code !== "not_signed_in";
    return this.status >= 500 || this.status === 408 || this.code === "throttled";
  }
}

export function createClientError(code: ClientErrorCode): ApiError {
  return new ApiError({ status: 0, code });
}

/** True only for the API's own response: a proxy's or captive portal's status never matches. */
export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
