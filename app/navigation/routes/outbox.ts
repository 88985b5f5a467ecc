import type { RouteGroup } from "@/app/navigation/route-group";
import { OutboxScreen } from "@/app/screens/outbox/OutboxScreen";
import { OutboxToasts } from "@/components/outbox/OutboxToasts";

export const outboxRoutes: RouteGroup = {
  tabScreens: { Outbox: OutboxScreen },
  Root: OutboxToasts,
};
