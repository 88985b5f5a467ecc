import { preventAutoHideAsync } from "expo-splash-screen";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppNavigator } from "@/app/navigation/AppNavigator";
import { AppShell } from "@/components/app/AppShell";
import { AppProvider } from "@/context/AppProvider";
import type { PlatformAdapters } from "@/platform/adapters";

void preventAutoHideAsync();

export function App({ adapters }: { adapters: PlatformAdapters }) {
  return (
    <AppProvider adapters={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppShell>
              <AppNavigator />
            </AppShell>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppProvider>
  );
}
