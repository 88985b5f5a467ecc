import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { BackButton } from "@/components/ui/BackButton";
import { Text } from "@/components/ui/Text";
import { SPACING, SPRING } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

export type HeaderButtonVariant = "floating" | "plain";

interface PhotoHeaderProps {
  title: string;
  /** Set as the photo scrolls away: the header becomes an opaque bar with the title. */
  isOpaque: boolean;
  renderAction?: (variant: HeaderButtonVariant) => ReactNode;
}

/** Keeps the clock and the signal icons readable over any photo. */
function StatusBarScrim({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="scrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.85} />
            <Stop offset={0.4} stopColor={colors.background} stopOpacity={0.55} />
            <Stop offset={0.75} stopColor={colors.background} stopOpacity={0.12} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scrim)" />
      </Svg>
    </View>
  );
}

/** The header of a screen that starts with a full-width photo. Render it after the content. */
export function PhotoHeader({ title, isOpaque, renderAction }: PhotoHeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const variant = isOpaque ? "plain" : "floating";
  const barStyle = useAnimatedStyle(() => ({ opacity: withSpring(isOpaque ? 1 : 0, SPRING) }));
  return (
    <View
      style={[styles.header, !isOpaque && styles.transparent, { paddingTop: top + SPACING.xs }]}
    >
      <StatusBarScrim height={top + SPACING.xxxl} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.bar, barStyle]} />
      <BackButton variant={variant} />
      {isOpaque && (
        <Text variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      {renderAction?.(variant)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    position: "absolute",
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  transparent: { pointerEvents: "box-none" },
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: "none",
  },
  title: { flex: 1 },
}));
