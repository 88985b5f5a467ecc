import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TAB_BAR } from "@/constants/theme";

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Height in dp that the home indicator and, on a tab, the floating tab bar cover. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? bottom + TAB_BAR.bottomMargin + TAB_BAR.height : bottom;
}
