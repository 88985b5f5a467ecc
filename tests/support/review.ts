import { addReviewRoutes } from "@/dev/api-server/routes/review";
import { createApiServer } from "@/dev/api-server/server";
import type { Report } from "@/hooks/queries/reports";

export const SUPERVISOR = { role: "supervisor" } as const;
export const AUDITOR = { role: "manager", isReadOnly: true } as const;

export function createReviewServer() {
  const server = createApiServer();
  addReviewRoutes(server.addRoute, server);
  return server;
}

export function createServerWithReports(...reports: Partial<Report>[]) {
  const server = createReviewServer();
  reports.forEach((report) => server.reports.add({ agencyId: "north", ...report }));
  return server;
}
