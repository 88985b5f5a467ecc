import type { HttpRequest, HttpResponse, Network } from "@/platform/network";
import { parseJson } from "@/utils/parse-json";

import { applyFault, type Fault } from "./faults";
import { HttpError, type RecordedRequest } from "./http";
import { createRouter } from "./router";
import { addAuthRoutes } from "./routes/auth";
import { addFieldworkRoutes } from "./routes/fieldwork";
import { addMediaRoutes } from "./routes/media";
import { addNotificationRoutes } from "./routes/notifications";
import { addReportRoutes } from "./routes/reports";

/** An API that stores and returns records, and applies no business rules. */
export function createApiServer(apiUrl = "http://api.test") {
  const { addRoute, dispatch } = createRouter();
  const auth = addAuthRoutes(addRoute);
  const media = addMediaRoutes(addRoute, apiUrl);
  const reports = addReportRoutes(addRoute, media);
  const notifications = addNotificationRoutes(addRoute);
  const fieldwork = addFieldworkRoutes(addRoute);
  const requests: RecordedRequest[] = [];
  const faults = new Set<{ endpoint: string; fault: Fault; remainingCount: number }>();
  let isReachable = true;

  const matchesEndpoint = ({ method, path }: RecordedRequest, endpoint: string) =>
    endpoint === "*" || endpoint === `${method} ${path}`;

  function runRoute(request: RecordedRequest): HttpResponse {
    try {
      if (request.headers.authorization && !request.user) throw new HttpError(401, "invalid_token");
      return dispatch(request);
    } catch (error) {
      if (error instanceof HttpError) return error.toResponse();
      throw error;
    }
  }

  async function handleRequest(httpRequest: Omit<HttpRequest, "body">, body: unknown) {
    if (!isReachable) throw new Error("The server is unreachable");
    const { pathname: path, searchParams: query } = new URL(httpRequest.url);
    const headers = Object.fromEntries(
      Object.entries(httpRequest.headers).map(([name, value]) => [name.toLowerCase(), value]),
    );
    const user = auth.findUser(headers.authorization?.replace("Bearer ", "") ?? "");
    const request = { method: httpRequest.method, path, query, headers, body, user };
    requests.push(request);

    const entry = [...faults].find(
      ({ endpoint, remainingCount }) => remainingCount > 0 && matchesEndpoint(request, endpoint),
    );
    if (!entry) return runRoute(request);
    entry.remainingCount -= 1;
    return applyFault(entry.fault, () => runRoute(request), httpRequest.signal);
  }

  const network: Network = {
    apiUrl,
    send: (request) => handleRequest(request, parseJson(request.body ?? null)),
    upload(request) {
      request.onProgress(0.5);
      const body = { ...request.fields, [request.fileFieldName]: request.fileUri };
      return handleRequest({ ...request, method: "POST" }, body);
    },
  };

  return {
    /** Calls the routes in this process, with no socket. */
    network,
    addRoute,
    auth,
    addUser: auth.addUser,
    fieldwork,
    media,
    notifications,
    reports,

    /** `endpoint` is a method and a concrete path, such as "POST /reports", or "*". */
    getRequests: (endpoint = "*") =>
      requests.filter((request) => matchesEndpoint(request, endpoint)),

    /** Applies `fault` to the next `count` requests to `endpoint`. */
    injectFault(endpoint: string, fault: Fault, count = Infinity) {
      faults.add({ endpoint, fault, remainingCount: count });
    },

    clearFaults: () => faults.clear(),

    /** While false, every request fails as a network error and is not recorded. */
    setReachable(value: boolean) {
      isReachable = value;
    },
  };
}

export type ApiServer = ReturnType<typeof createApiServer>;
