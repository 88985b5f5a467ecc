import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import { getRegisteredTabs } from "@/app/navigation/registered-tabs";
import { RoleTabs } from "@/app/navigation/RoleTabs";
import { ROUTE_GROUPS } from "@/app/navigation/route-groups";
import { ROLE_SECONDARY_TABS } from "@/constants/tabs";
import { useRole } from "@/hooks/use-role";

const Stack = createNativeStackNavigator();

// `RouteGroup` checks each screen against its own params; `Object.entries` loses that pairing.
const STACK_SCREENS = ROUTE_GROUPS.flatMap(
  (group) => Object.entries(group.stackScreens ?? {}) as [string, ComponentType][],
);

export function RootStack() {
  const role = useRole();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* A role change drops every screen of the previous role and opens the new role's first tab. */}
      <Stack.Group navigationKey={role}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {getRegisteredTabs(ROLE_SECONDARY_TABS[role]).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
        {STACK_SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
