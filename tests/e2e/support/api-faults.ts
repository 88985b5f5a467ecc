import type { BrowserContext, Request, Route } from "@playwright/test";

import { TEST_API_URL } from "@/dev/scripts/test-stack";

/** A method and a path, such as "GET /reports" or "POST /updates/{id}/approve". */
export type Endpoint = `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`;

const ERROR_CODES: Record<number, string> = { 403: "access_denied", 404: "not_found" };

function matchesEndpoint(request: Request, endpoint: Endpoint): boolean {
  const pattern = new RegExp(`^${endpoint.replaceAll(/\{\w+\}/g, "[^/]+")}$`);
  return pattern.test(`${request.method()} ${new URL(request.url()).pathname}`);
}

/** Changes what one phone receives from the API. The latest rule for an endpoint wins. */
export class ApiFaults {
  readonly heldRequests = new Set<Request>();
  private rules: { endpoint: Endpoint; handle: (route: Route) => Promise<void> }[] = [];

  async install(context: BrowserContext): Promise<void> {
    await context.route(`${TEST_API_URL}/**`, (route) => {
      const rule = this.rules.findLast(({ endpoint }) =>
        matchesEndpoint(route.request(), endpoint),
      );
      return rule ? rule.handle(route) : route.continue();
    });
  }

  /** Never answers, which keeps a screen loading or submitting. */
  hold(endpoint: Endpoint): void {
    this.rules.push({
      endpoint,
      handle: async (route) => void this.heldRequests.add(route.request()),
    });
  }

  respond(endpoint: Endpoint, json: unknown, status = 200): void {
    this.rules.push({ endpoint, handle: (route) => route.fulfill({ status, json }) });
  }

  respondEmpty(endpoint: Endpoint): void {
    this.respond(endpoint, { results: [], next: null });
  }

  fail(endpoint: Endpoint, status = 500, code = ERROR_CODES[status] ?? "server_error"): void {
    this.respond(endpoint, { code, detail: "Injected fault.", fields: {} }, status);
  }

  /** Lets the server commit the next JSON request, then drops its response. Resolves afterwards. */
  dropNextResponse(endpoint: Endpoint): Promise<void> {
    return new Promise((resolve) => {
      const handle = async (route: Route) => {
        this.rules = this.rules.filter((rule) => rule.handle !== handle);
        await route.fetch();
        await route.abort("connectionreset");
        resolve();
      };
      this.rules.push({ endpoint, handle });
    });
  }

  clear(): void {
    this.rules = [];
  }
}
