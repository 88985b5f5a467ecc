import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StackHeader } from "@/components/ui/StackHeader";
import { TAB_BAR } from "@/constants/theme";
import { useIsTabScreen } from "@/hooks/use-bottom-inset";
import { createThemedStyles } from "@/hooks/use-theme";

export interface ScreenFrameProps extends PropsWithChildren {
  /** Shows the stack header with a back button. Tab screens omit it and use `HeaderCard`. */
  title?: string;
  headerTrailing?: ReactNode;
}

/** The ground of every screen, clear of the status bar. It neither scrolls nor pads. */
export function Screen({ title, headerTrailing, children }: ScreenFrameProps) {
  const styles = useStyles();
  const isTabScreen = useIsTabScreen();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {title !== undefined && <StackHeader title={title} trailing={headerTrailing} />}
      {children}
      {isTabScreen && (
        <View
          style={[
            styles.tabBarBackdrop,
            { height: bottom + TAB_BAR.bottomMargin + TAB_BAR.height / 2 },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Ends scrolling content behind the tab bar, so that no text shows in the gap under it.
  tabBarBackdrop: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    backgroundColor: colors.background,
  },
}));
