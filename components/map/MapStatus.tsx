import { ActivityIndicator, View } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { OfflineNotice } from "@/components/ui/StaleDataNotice";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/theme";
import { useIsOnline } from "@/hooks/use-is-online";
import type { useMapContent } from "@/hooks/use-map-content";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { clearReportFilters, hasReportFilters } from "@/stores/report-filters";
import type { MapLayer } from "@/utils/map-pins";

interface MapStatusProps {
  content: ReturnType<typeof useMapContent>;
  layers: MapLayer[];
  isEmpty: boolean;
  isLoadingCluster: boolean;
}

function LoadingBadge() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { map } = useStrings();
  return (
    <View style={styles.badge}>
      <ActivityIndicator aria-hidden color={colors.brandText} />
      <Text variant="captionStrong">{map.loading}</Text>
    </View>
  );
}

/** Says why the map's pins are missing or out of date. */
export function MapStatus({ content, layers, isEmpty, isLoadingCluster }: MapStatusProps) {
  const { query, filters, updatedAt } = content;
  const { common, map, states } = useStrings();
  const isOnline = useIsOnline();

  if (layers.length === 0) return <Notice icon="layers-outline" title={map.noLayers} />;
  if (!isOnline) {
    return updatedAt > 0 ? (
      <OfflineNotice updatedAt={updatedAt} />
    ) : (
      <Notice icon="cloud-off-outline" title={states.offlineTitle} message={map.offlineMessage} />
    );
  }
  if (query.isPending || isLoadingCluster) return <LoadingBadge />;
  if (query.isError) {
    return (
      <Notice
        tone="red"
        icon="alert-circle"
        title={map.loadError}
        action={{ label: common.retry, onPress: () => void query.refetch() }}
      />
    );
  }
  if (!isEmpty) return null;
  if (layers.includes("reports") && hasReportFilters(filters)) {
    return (
      <Notice
        icon="filter-off-outline"
        title={states.noMatchTitle}
        action={{ label: states.clearFilters, onPress: clearReportFilters }}
      />
    );
  }
  return <Notice icon="map-search-outline" title={map.emptyTitle} message={map.emptyMessage} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  badge: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
