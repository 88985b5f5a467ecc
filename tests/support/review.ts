import { addReviewRoutes } from "@/dev/api-server/routes/review";
import { createApiServer } from "@/dev/api-server/server";

export const SUPERVISOR = { role: "supervisor" } as const;
export const AUDITOR = { role: "manager", isReadOnly: true } as const;

export function createReviewServer() {
  const server = createApiServer();
  addReviewRoutes(server.addRoute, server);
  return server;
}
