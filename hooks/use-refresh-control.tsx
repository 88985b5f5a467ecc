import { useState } from "react";
import { RefreshControl } from "react-native";

import { useTheme } from "@/hooks/use-theme";

/** Spins only for the user's own pull, not for background refetches. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.brandText}
      colors={[colors.brandText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
