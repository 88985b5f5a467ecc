import { View } from "react-native";

import { StatusFilterChip } from "@/components/reports/StatusFilterChip";
import { ChipBar } from "@/components/ui/ChipBar";
import { DropdownChip } from "@/components/ui/DropdownChip";
import { FilterChip } from "@/components/ui/FilterChip";
import { CATEGORY_ICONS, REPORT_CATEGORIES } from "@/constants/categories";
import { RADII, SPACING } from "@/constants/theme";
import type { useMapLayers } from "@/hooks/use-map-layers";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles } from "@/hooks/use-theme";
import { useReportFilters } from "@/stores/report-filters";

const BAR_PADDING = 6;

export function MapFilterBar(props: ReturnType<typeof useMapLayers>) {
  const { availableLayers, layers, toggleLayer } = props;
  const styles = useStyles();
  const { categories, common, map } = useStrings();
  const selectedCategory = useReportFilters((filters) => filters.category);
  const categoryOptions = REPORT_CATEGORIES.map((value) => ({
    value,
    label: categories[value],
    icon: CATEGORY_ICONS[value],
    tone: "amber" as const,
  }));
  return (
    <View style={styles.bar}>
      <ChipBar parentPadding={BAR_PADDING}>
        {availableLayers.map((layer) => (
          <FilterChip
            key={layer}
            label={map.layers[layer]}
            isSelected={layers.includes(layer)}
            onPress={() => toggleLayer(layer)}
          />
        ))}
        {layers.includes("reports") && (
          <>
            <StatusFilterChip />
            <DropdownChip
              label={common.category}
              options={categoryOptions}
              value={selectedCategory}
              onChange={(category) => useReportFilters.setState({ category })}
            />
          </>
        )}
      </ChipBar>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    overflow: "hidden",
    paddingHorizontal: BAR_PADDING,
    paddingVertical: SPACING.xs + 1,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
