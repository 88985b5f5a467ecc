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
  const styles = useStyles();
  const isOnline = useIsOnline();
  const hasLayers = layers.length > 0;

  function renderNotice() {
    if (!hasLayers) return <Notice icon="layers-outline" title={map.noLayers} />;
    if (!isOnline && updatedAt > 0) return <OfflineNotice updatedAt={updatedAt} />;
    if (!isOnline) {
      return (
        <Notice icon="cloud-off-outline" title={states.offlineTitle} message={map.offlineMessage} />
      );
    }
    if (query.isError) {
      const retry = { label: common.retry, onPress: () => void query.refetch() };
      return <Notice tone="red" icon="alert-circle" title={map.loadError} action={retry} />;
    }
    if (!isEmpty) return null;
    if (layers.includes("reports") && hasReportFilters(filters)) {
      const clearFilters = { label: states.clearFilters, onPress: clearReportFilters };
      return <Notice icon="filter-off-outline" title={states.noMatchTitle} action={clearFilters} />;
    }
    return <Notice icon="map-search-outline" title={map.emptyTitle} message={map.emptyMessage} />;
  }

  if (hasLayers && isOnline && (query.isPending || isLoadingCluster)) return <LoadingBadge />;
  const notice = renderNotice();
  return notice && <View style={styles.notice}>{notice}</View>;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  notice: { borderRadius: RADII.card, boxShadow: shadows.floating },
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
