import { CommonActions, useNavigation } from "@react-navigation/native";

import { ROLE_TABS } from "@/constants/tabs";
import { useRole } from "@/hooks/use-role";
import type { TabName, TabParams } from "@/types/navigation";

/** Returns a function that switches to a tab, or pushes its screen if the role has no such tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  const roleTabs: TabName[] = ROLE_TABS[useRole()];
  return function openTab<Name extends TabName>(name: Name, params?: TabParams[Name]): void {
    navigation.dispatch(
      roleTabs.includes(name)
        ? CommonActions.navigate("Tabs", { screen: name, params }, { pop: true })
        : CommonActions.navigate(name, params),
    );
  };
}
