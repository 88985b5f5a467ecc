import { Text, View } from "react-native";

import { RADII, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";
import { createThemedStyles } from "@/hooks/use-theme";

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for a count of 0. Its size is fixed because it overlaps an icon. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ colors, tones }) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: tones.red.text,
  },
  count: {
    ...TYPOGRAPHY.captionStrong,
    lineHeight: 18,
    textAlign: "center",
    color: colors.surface,
  },
}));
