import { createApiServer } from "@/dev/api-server/server";
import type { Task } from "@/types/fieldwork";

import { renderApp } from "./render-app";

export const STAFF = {
  id: "engineer",
  name: "Field engineer",
  role: "field",
  agencyId: "north",
} as const;
export const SUPERVISOR = { id: "supervisor", role: "supervisor", agencyId: "north" } as const;

/** Renders the app with the task "task-1", which is assigned to `STAFF`, the default user. */
export function renderWithTask(
  task: Partial<Task> = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  const server = options.server ?? createApiServer();
  server.fieldwork.addTask({ assigneeId: STAFF.id, ...task });
  return renderApp({ user: STAFF, ...options, server });
}
