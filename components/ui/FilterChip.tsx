import { View, type PressableProps } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { IconName } from "@/constants/icons";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

interface FilterChipProps extends Pick<PressableProps, "aria-label"> {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  /** Marks a chip that opens a list of options and is not itself a toggle. */
  isDropdown?: boolean;
  onPress: () => void;
}

export function FilterChip({
  label,
  icon,
  isSelected,
  isDropdown = false,
  onPress,
  "aria-label": accessibilityLabel = label,
}: FilterChipProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? "onBrand" : "text";
  return (
    <Touchable
      role={isDropdown ? "button" : "checkbox"}
      aria-label={accessibilityLabel}
      aria-checked={isDropdown ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isDropdown && styles.dropdown, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={colors[color]} />}
        <Text variant="labelStrong" color={color} style={!isSelected && styles.unselectedLabel}>
          {label}
        </Text>
        {isDropdown && <Icon name="chevron-down" size={18} color={colors[color]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    minHeight: 38,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dropdown: { paddingRight: SPACING.sm },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  unselectedLabel: { fontWeight: "500" },
}));
