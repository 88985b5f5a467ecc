import type { ComponentType } from "react";

import type { TabRole } from "@/constants/tabs";
import type { ScreenProps, StackParams, TabName } from "@/types/navigation";

/** What one feature area adds to the app's navigation. */
export interface RouteGroup {
  stackScreens?: { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };
  /** A tab appears for the roles in `ROLE_TABS` once its screen is registered. */
  tabScreens?: Partial<Record<TabName, ComponentType>>;
  /** Rendered on More, above the destinations. */
  MoreHeader?: ComponentType;
  /** Each renders one `MenuRow` among More's destinations; `roles` defaults to every role. */
  moreRows?: { key: string; Row: ComponentType; roles?: TabRole[] }[];
  /** Rendered on More, below the settings. */
  MoreFooter?: ComponentType;
  /** Mounted once inside the navigation container, for subscriptions and app-wide sheets. */
  Root?: ComponentType;
}
