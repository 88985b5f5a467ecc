import type { RouteGroup } from "@/app/navigation/route-group";
import { MapScreen } from "@/app/screens/map/MapScreen";

export const mapRoutes: RouteGroup = { tabScreens: { Map: MapScreen } };
