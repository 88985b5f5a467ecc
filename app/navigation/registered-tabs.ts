import type { ComponentType } from "react";

import { ROUTE_GROUPS } from "@/app/navigation/route-groups";
import type { TabName } from "@/types/navigation";

/** Returns those of `names` that have a registered screen, in the same order. */
export function getRegisteredTabs(
  names: readonly TabName[],
): { name: TabName; component: ComponentType }[] {
  return names.flatMap((name) => {
    const component = ROUTE_GROUPS.map((group) => group.tabScreens?.[name]).find(Boolean);
    return component ? [{ name, component }] : [];
  });
}
