import type { HttpResponse } from "@/platform/network";
import type { paths } from "@/types/api.generated";

import { createJsonResponse, HttpError, type RecordedRequest } from "./http";

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
type JsonBody<Message> = Message extends { content: { "application/json": infer Body } }
  ? Body
  : void;
type RequestBody<Operation> = Operation extends { requestBody?: infer Body }
  ? JsonBody<NonNullable<Body>>
  : never;
type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type Handler<Body, Result> = (
  request: Omit<RecordedRequest, "body"> & { body: Body; params: Record<string, string> },
  response: { status?: number },
) => Result;

interface Route {
  method: Method;
  pattern: RegExp;
  handle: Handler<never, unknown>;
}

export function createRouter() {
  const routes: Route[] = [];

  return {
    /**
     * Adds a route of the OpenAPI file, in place of any earlier one that matches. The handler's
     * result is the response body; the status is 200, or 204 without a body, unless it sets one.
     */
    addRoute<RouteMethod extends Method, Path extends keyof paths>(
      method: RouteMethod,
      path: Path,
      handle: Handler<
        RequestBody<paths[Path][Lowercase<RouteMethod> & keyof paths[Path]]>,
        ResponseBody<paths[Path][Lowercase<RouteMethod> & keyof paths[Path]]>
      >,
    ) {
      const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
      routes.unshift({ method, pattern, handle });
    },

    dispatch(request: RecordedRequest): HttpResponse {
      const route = routes.find(
        ({ method, pattern }) => method === request.method && pattern.test(request.path),
      );
      if (!route) throw new HttpError(404, "not_found");

      const groups = Object.entries(route.pattern.exec(request.path)?.groups ?? {});
      const params = Object.fromEntries(
        groups.map(([name, value]) => [name, decodeURIComponent(value)]),
      );
      const response: { status?: number } = {};
      // Bodies are not validated here: the typed client built them.
      const body = route.handle({ ...request, body: request.body as never, params }, response);
      return createJsonResponse(response.status ?? (body === undefined ? 204 : 200), body);
    },
  };
}

export type AddRoute = ReturnType<typeof createRouter>["addRoute"];
