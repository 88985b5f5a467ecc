import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";

import { navigationRef } from "@/app/navigation/navigation-ref";
import { RootStack } from "@/app/navigation/RootStack";
import { ROUTE_GROUPS } from "@/app/navigation/route-groups";
import { InterruptedCaptureListener } from "@/components/app/InterruptedCaptureListener";
import { useTheme } from "@/hooks/use-theme";

export function AppNavigator() {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      {/* Sheets render in this provider's portal, which needs the navigation context. */}
      <BottomSheetModalProvider>
        <RootStack />
        <InterruptedCaptureListener />
        {ROUTE_GROUPS.map(({ Root }, index) => Root && <Root key={index} />)}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
