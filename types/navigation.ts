import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { TaskFilters } from "@/types/fieldwork";
import type { ReviewTabParams } from "@/types/review";

/** Screens that are a tab for some role. Open one with `useOpenTab`. */
export interface TabParams {
  Home: undefined;
  Map: undefined;
  Scan: undefined;
  MyReports: undefined;
  Tasks: TaskFilters | undefined;
  Review: ReviewTabParams | undefined;
  Programmes: undefined;
  Outbox: undefined;
  More: undefined;
}

export type TabName = keyof TabParams;
export type TabParamList = Pick<TabParams, TabName>;

/** Each file in `app/navigation/routes` adds its screens to this interface by declaration merging. */
export interface StackParams {
  Privacy: undefined;
}

export type RootParamList = Pick<StackParams, keyof StackParams> &
  TabParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends AppParamList {}
  }
}
