import { View } from "react-native";

import { Field } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { CATEGORY_ICONS, REPORT_CATEGORIES, type ReportCategory } from "@/constants/categories";
import { RADII, SPACING } from "@/constants/theme";
import { useStrings } from "@/hooks/use-strings";
import { useTextScale } from "@/hooks/use-text-scale";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

/** Fits the longest label at 100% text. Larger text leaves room for fewer columns. */
const MIN_TILE_WIDTH = 86;

interface CategoryFieldProps {
  value: ReportCategory | null;
  onChange: (category: ReportCategory) => void;
  error?: string;
}

export function CategoryField({ value, onChange, error }: CategoryFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { categories, newReport } = useStrings();
  const minWidth = MIN_TILE_WIDTH * useTextScale();
  return (
    <Field label={newReport.category} error={error}>
      <View role="radiogroup" aria-label={newReport.category} style={styles.grid}>
        {REPORT_CATEGORIES.map((category) => {
          const isSelected = category === value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[styles.tile, { minWidth }, isSelected && styles.selected]}
            >
              <Icon
                name={CATEGORY_ICONS[category]}
                size={22}
                color={isSelected ? colors.onBrand : colors.brandText}
              />
              <Text
                variant="captionStrong"
                color={isSelected ? "onBrand" : "text"}
                style={styles.label}
              >
                {categories[category]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "30%",
    minHeight: 62,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { textAlign: "center" },
}));
