import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StackHeader } from "@/components/ui/StackHeader";
import { createThemedStyles } from "@/hooks/use-theme";

export interface ScreenFrameProps extends PropsWithChildren {
  /** Shows the stack header with a back button. Tab screens omit it and use `HeaderCard`. */
  title?: string;
  headerTrailing?: ReactNode;
}

/** The ground of every screen, clear of the status bar. It neither scrolls nor pads. */
export function Screen({ title, headerTrailing, children }: ScreenFrameProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {title !== undefined && <StackHeader title={title} trailing={headerTrailing} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
