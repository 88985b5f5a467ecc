import type { RouteGroup } from "@/app/navigation/route-group";
import { PrivacyScreen } from "@/app/screens/more/PrivacyScreen";

export const settingsRoutes: RouteGroup = {
  stackScreens: { Privacy: PrivacyScreen },
};
