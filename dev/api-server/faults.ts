import type { HttpResponse } from "@/platform/network";

import { HttpError } from "./http";

export type Fault =
  | {
      type: "status";
      status: number;
      code?: string;
      fields?: Record<string, string[]>;
      params?: Record<string, unknown>;
      retryAfterSeconds?: number;
    }
  /** A captive portal's or a proxy's page. */
  | { type: "html"; status?: number }
  /** The request never reaches its route. */
  | { type: "drop_request" }
  /** The route commits, and the response is lost. */
  | { type: "drop_response" }
  /** The route runs when `until` resolves, or never without it. An abort ends the wait. */
  | { type: "delay"; until?: Promise<unknown> };

function waitUnlessAborted(until: Promise<unknown> | undefined, signal: AbortSignal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("The request was aborted")));
    void until?.then(resolve);
  });
}

export async function applyFault(
  fault: Fault,
  runRoute: () => HttpResponse,
  signal: AbortSignal,
): Promise<HttpResponse> {
  switch (fault.type) {
    case "status": {
      const { status, code = "server_error", fields, params, retryAfterSeconds } = fault;
      const response = new HttpError(status, code, fields, params).toResponse();
      if (retryAfterSeconds) response.headers["retry-after"] = String(retryAfterSeconds);
      return response;
    }
    case "html":
      return {
        status: fault.status ?? 200,
        headers: { "content-type": "text/html" },
        body: "<html><body>Sign in to this network</body></html>",
      };
    case "drop_request":
      throw new Error("The request was dropped");
    case "drop_response":
      runRoute();
      throw new Error("The response was dropped");
    case "delay":
      await waitUnlessAborted(fault.until, signal);
      return runRoute();
  }
}
