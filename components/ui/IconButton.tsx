import { View } from "react-native";

import { CountBadge } from "@/components/ui/CountBadge";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import type { IconName } from "@/constants/icons";
import { MIN_TOUCH_SIZE, ON_BRAND_HIGHLIGHT, RADII } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `onBrand` sits on the brand header; `floating` sits over a photo, map or camera. */
  variant?: "plain" | "tinted" | "onBrand" | "floating";
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "tinted",
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={variant === "onBrand" ? colors.onBrand : colors.text} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
  },
  plain: {},
  tinted: { backgroundColor: colors.highlight },
  onBrand: { backgroundColor: ON_BRAND_HIGHLIGHT },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  disabled: { opacity: 0.4 },
  badge: { position: "absolute", top: 0, right: 0 },
}));
