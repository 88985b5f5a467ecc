import { useNavigation } from "@react-navigation/native";

import { StatusFilterChip } from "@/components/reports/StatusFilterChip";
import { ChipBar } from "@/components/ui/ChipBar";
import { FilterChip } from "@/components/ui/FilterChip";
import { CATEGORY_ICONS, REPORT_CATEGORIES } from "@/constants/categories";
import { useStrings } from "@/hooks/use-strings";
import { clearReportFilters, hasReportFilters, useReportFilters } from "@/stores/report-filters";

export function FeedFilterBar({ isAreaChosen }: { isAreaChosen: boolean }) {
  const navigation = useNavigation();
  const { common, categories, feed } = useStrings();
  const filters = useReportFilters();
  return (
    <ChipBar>
      {isAreaChosen && (
        <FilterChip
          isDropdown
          label={feed.changeArea}
          icon="map-marker"
          isSelected={false}
          onPress={() => navigation.navigate("ChooseArea")}
        />
      )}
      <FilterChip
        label={common.all}
        isSelected={!hasReportFilters(filters)}
        onPress={clearReportFilters}
      />
      <StatusFilterChip />
      {REPORT_CATEGORIES.map((category) => {
        const isSelected = category === filters.category;
        return (
          <FilterChip
            key={category}
            label={categories[category]}
            icon={CATEGORY_ICONS[category]}
            isSelected={isSelected}
            onPress={() => useReportFilters.setState({ category: isSelected ? null : category })}
          />
        );
      })}
    </ChipBar>
  );
}
