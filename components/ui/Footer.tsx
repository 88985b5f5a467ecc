import { View, type ViewProps } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { createThemedStyles } from "@/hooks/use-theme";

/** Holds a screen's actions under its content, clear of the home bar and the tab bar. */
export function Footer({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const paddingBottom = SPACING.md + useBottomInset();
  return <View style={[styles.footer, { paddingBottom }, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
