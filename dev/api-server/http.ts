import type { HttpResponse } from "@/platform/network";
import type { User } from "@/types/api";

export interface RecordedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  /** Names are lower case. */
  headers: Record<string, string>;
  /** The parsed JSON, or a multipart request's fields. */
  body: unknown;
  /** The user whose valid access token the request carried. */
  user: User | null;
}

export function createJsonResponse(status: number, body: unknown): HttpResponse {
  return {
    status,
    headers: { "content-type": "application/json" },
    body: JSON.stringify(body) ?? "",
  };
}

/** Thrown by a route to answer with the API's error format. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields: Record<string, string[]> = {},
    readonly params: Record<string, unknown> = {},
  ) {
    super(`status=${status}, code=${code}`);
  }

  toResponse(): HttpResponse {
    const { status, code, message, fields, params } = this;
    return createJsonResponse(status, { code, detail: message, fields, params });
  }
}

export function getRecordOr404<Stored>(
  records: Map<string, Stored>,
  id: string | undefined,
): Stored {
  const record = records.get(id ?? "");
  if (!record) throw new HttpError(404, "not_found");
  return record;
}

/** Returns the page that the `page` query parameter names, counting from 1. */
export function paginateRows<Row>(rows: Row[], query: URLSearchParams, pageSize = 20) {
  const page = Number(query.get("page") ?? 1);
  const end = page * pageSize;
  return { results: rows.slice(end - pageSize, end), next: end < rows.length ? page + 1 : null };
}

/** Returns the page after the `cursor` query parameter, which is a row offset. */
export function paginateRowsByCursor<Row>(rows: Row[], query: URLSearchParams, pageSize = 20) {
  const end = Number(query.get("cursor") ?? 0) + pageSize;
  return { results: rows.slice(end - pageSize, end), next: end < rows.length ? String(end) : null };
}
