import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import { RoleTabs } from "@/app/navigation/RoleTabs";
import { STACK_SCREENS, TAB_SCREENS } from "@/app/navigation/screens";
import { ROLE_SECONDARY_TABS } from "@/constants/tabs";
import { useRole } from "@/hooks/use-role";

const Stack = createNativeStackNavigator();

// `STACK_SCREENS` checks each screen against its own params; `Object.entries` loses that pairing.
const STACK_ENTRIES = Object.entries(STACK_SCREENS) as [string, ComponentType][];

export function RootStack() {
  const role = useRole();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* A role change drops every screen of the previous role and opens the new role's first tab. */}
      <Stack.Group navigationKey={role}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {ROLE_SECONDARY_TABS[role].map((name) => (
          <Stack.Screen key={name} name={name} component={TAB_SCREENS[name]} />
        ))}
        {STACK_ENTRIES.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
