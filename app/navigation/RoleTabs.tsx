import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { TAB_SCREENS } from "@/app/navigation/screens";
import { Icon } from "@/components/ui/Icon";
import { TabBar } from "@/components/ui/TabBar";
import { ROLE_TABS, TAB_ICONS } from "@/constants/tabs";
import { useRole } from "@/hooks/use-role";
import { useStrings } from "@/hooks/use-strings";
import { useTabBadgeCounts } from "@/hooks/use-tab-badge-counts";
import type { TabParamList } from "@/types/navigation";

const Tab = createBottomTabNavigator<TabParamList>();

export function RoleTabs() {
  const role = useRole();
  const { tabs } = useStrings();
  const badgeCounts = useTabBadgeCounts();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: tabs[route.name],
        tabBarBadge: badgeCounts[route.name],
        tabBarIcon: ({ color, size }) => (
          <Icon name={TAB_ICONS[route.name]} color={color} size={size} />
        ),
      })}
    >
      {ROLE_TABS[role].map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
