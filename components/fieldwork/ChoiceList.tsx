import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

/** The longest label that fits half of a small phone's width at the largest text size. */
const MAX_HALF_WIDTH_LABEL_LENGTH = 9;

interface ChoiceListProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  /** Receives null when the selected option is pressed again. */
  onChange: (value: Value | null) => void;
}

/** Radio buttons that are all visible, two to a line where their labels fit. */
export function ChoiceList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceListProps<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isTwoColumn = options.every((option) => option.label.length <= MAX_HALF_WIDTH_LABEL_LENGTH);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : option.value)}
            style={[styles.option, isTwoColumn && styles.halfWidth, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? "radiobox-marked" : "radiobox-blank"}
              size={20}
              color={isSelected ? colors.brandText : colors.textMuted}
            />
            <Text variant={isSelected ? "labelStrong" : "label"} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: "100%",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  halfWidth: { flexBasis: "40%" },
  selected: { borderColor: colors.brandText, backgroundColor: colors.brandTint },
  label: { flexShrink: 1 },
}));
