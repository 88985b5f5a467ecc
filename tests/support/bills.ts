import { addBillingRoutes } from "@/dev/api-server/routes/billing";
import { addFieldworkRoutes } from "@/dev/api-server/routes/fieldwork";
import { createApiServer } from "@/dev/api-server/server";

export const MANAGER = { role: "manager" } as const;

export function createBillingServer() {
  const server = createApiServer();
  addFieldworkRoutes(server.addRoute).addUpdate({ id: "update-1", progressPct: 55 });
  return { server, billing: addBillingRoutes(server.addRoute) };
}
