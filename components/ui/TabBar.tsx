import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useState } from "react";
import { Text, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { CountBadge } from "@/components/ui/CountBadge";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING, SPRING, TAB_BAR, TYPOGRAPHY } from "@/constants/theme";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

const MAX_PILL_WIDTH = 136;
const ICON_SIZE = 22;
/** Under this pill width, the label moves below the icon so that it is not truncated. */
const MIN_INLINE_PILL_WIDTH = 124;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { common } = useStrings();
  const [trackWidth, setTrackWidth] = useState(0);
  const inactiveCount = state.routes.length - 1;
  const pillWidth = Math.max(
    0,
    Math.min(MAX_PILL_WIDTH, trackWidth - inactiveCount * MIN_TOUCH_SIZE),
  );
  const pillOffset = (state.index * (trackWidth - pillWidth)) / Math.max(1, inactiveCount);
  const isStacked = pillWidth < MIN_INLINE_PILL_WIDTH;
  // Reanimated skips the spring when the phone's reduced motion setting is on.
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(pillOffset, SPRING) }],
  }));

  return (
    <View style={[styles.bar, { bottom: insets.bottom + TAB_BAR.bottomMargin }]}>
      <View
        role="tablist"
        style={styles.track}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        <Animated.View style={[styles.pill, { width: pillWidth }, pillStyle]} />
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const focused = index === state.index;
          const title = options?.title ?? route.name;
          const badgeCount = focused ? 0 : Number(options?.tabBarBadge ?? 0);
          const color = focused ? colors.onBrand : colors.textMuted;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={badgeCount > 0 ? common.formatBadgeLabel(title, badgeCount) : title}
              aria-selected={focused}
              onPress={() => {
                navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
                navigation.navigate(route.name, route.params);
              }}
              style={[
                styles.tab,
                focused ? { width: pillWidth } : styles.inactiveTab,
                !isStacked && styles.inlineTab,
              ]}
            >
              <View>
                {options?.tabBarIcon?.({ focused, color, size: ICON_SIZE })}
                <View style={styles.badge}>
                  <CountBadge count={badgeCount} />
                </View>
              </View>
              {focused && (
                // The bar's height is fixed, so its label does not scale, as in the system tab bars.
                <Text
                  allowFontScaling={false}
                  numberOfLines={1}
                  style={[styles.label, isStacked && TYPOGRAPHY.captionStrong]}
                >
                  {title}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    position: "absolute",
    left: TAB_BAR.sideMargin,
    right: TAB_BAR.sideMargin,
    height: TAB_BAR.height,
    padding: 5,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  track: { flex: 1, flexDirection: "row" },
  pill: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRadius: RADII.full,
    backgroundColor: colors.brand,
  },
  tab: { alignItems: "center", justifyContent: "center" },
  inlineTab: { flexDirection: "row", gap: SPACING.sm },
  inactiveTab: { flex: 1 },
  badge: { position: "absolute", top: -8, left: 12, flexDirection: "row", width: 40 },
  label: { ...TYPOGRAPHY.labelStrong, flexShrink: 1, color: colors.onBrand },
}));
