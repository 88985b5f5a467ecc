import { StyleSheet, Text, View } from "react-native";

import { lightTheme, MEDIA_COLORS, RADII, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for a count of 0. Its size is fixed because it overlaps an icon. */
export function CountBadge({ count }: { count: number }) {
  const { formatNumber } = useFormatter();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text allowFontScaling={false} style={styles.count}>
        {count > MAX_DISPLAYED_COUNT
          ? `${formatNumber(MAX_DISPLAYED_COUNT)}+`
          : formatNumber(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    // The dark theme's red does not stand out on the brand header.
    backgroundColor: lightTheme.tones.red.text,
  },
  count: {
    ...TYPOGRAPHY.captionStrong,
    lineHeight: 18,
    textAlign: "center",
    color: MEDIA_COLORS.foreground,
  },
});
