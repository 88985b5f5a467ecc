import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";

import { navigationRef } from "@/app/navigation/navigation-ref";
import { RootStack } from "@/app/navigation/RootStack";
import { SessionWatcher } from "@/components/account/SessionWatcher";
import { InterruptedCaptureListener } from "@/components/app/InterruptedCaptureListener";
import { OfflineDatasetSync } from "@/components/fieldwork/OfflineDatasetSync";
import { NotificationListener } from "@/components/notifications/NotificationListener";
import { OutboxToasts } from "@/components/outbox/OutboxToasts";
import { ReportLinkListener } from "@/components/triage/ReportLinkListener";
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
        <SessionWatcher />
        <NotificationListener />
        <OfflineDatasetSync />
        <ReportLinkListener />
        <OutboxToasts />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
