import type { RouteGroup } from "@/app/navigation/route-group";

import { assetRoutes } from "./routes/assets";
import { fieldworkRoutes } from "./routes/fieldwork";
import { mapRoutes } from "./routes/map";
import { accountRoutes } from "./routes/account";
import { notificationRoutes } from "./routes/notifications";
import { outboxRoutes } from "./routes/outbox";
import { projectRoutes } from "./routes/projects";
import { reportRoutes } from "./routes/reports";
import { reviewRoutes } from "./routes/review";
import { settingsRoutes } from "./routes/settings";

/** The order is the order of the groups' rows on More. */
export const ROUTE_GROUPS: RouteGroup[] = [
  // One line for each feature area.
  accountRoutes,
  notificationRoutes,
  reportRoutes,
  fieldworkRoutes,
  reviewRoutes,
  projectRoutes,
  mapRoutes,
  assetRoutes,
  outboxRoutes,
  settingsRoutes,
];
