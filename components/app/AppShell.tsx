import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useState, type PropsWithChildren } from "react";

import { ErrorBoundary } from "@/components/app/ErrorBoundary";
import { ToastHost } from "@/components/ui/Toast";
import { useAdapters } from "@/context/AppProvider";
import { useTheme } from "@/hooks/use-theme";
import { loadFeedArea } from "@/stores/feed-area";
import { loadPreferences } from "@/stores/preferences";

/** Holds the splash screen until the preferences are read, so the first frame has the right look. */
export function AppShell({ children }: PropsWithChildren) {
  const { crashReporter } = useAdapters();
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.all([loadPreferences(), loadFeedArea()]).then(() => {
      setIsReady(true);
      hideSplashScreen();
    });
  }, []);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style={isDark ? "light" : "dark"} />
      <ErrorBoundary onError={(error) => crashReporter.recordError(error)}>
        {children}
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}
