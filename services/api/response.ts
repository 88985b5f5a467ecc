import { z } from "zod/v3";

import type { HttpResponse } from "@/platform/network";
import { parseJson } from "@/utils/parse-json";

import { ApiError, createClientError } from "./api-error";

const errorBodySchema = z.object({
  code: z.string(),
  fields: z.record(z.string(), z.array(z.string())).catch({}),
  params: z.record(z.string(), z.unknown()).catch({}),
});

/** Throws an `ApiError` unless `response` is a success with a JSON or empty body. */
export function assertSuccess({ status, headers, body }: HttpResponse): void {
  const json = parseJson(body);
  if (status >= 200 && status < 300) {
    if (json === undefined && body !== "") throw createClientError("invalid_response");
    return;
  }

  const errorBody = errorBodySchema.safeParse(json);
  if (!errorBody.success) throw createClientError("invalid_response");
  const retryAfterMs = (Number(headers["retry-after"]) || 0) * 1000;
  throw new ApiError({ status, ...errorBody.data, retryAfterMs });
}

export function parseBody<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body {
  const body = schema.safeParse(parseJson(response.body));
  if (!body.success) throw createClientError("invalid_response");
  return body.data;
}

/** Returns the body of a typed call. Await the call itself for a route that returns no body. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw createClientError("invalid_response");
  return data;
}
