import { StyleSheet, View } from "react-native";

import { MapPin } from "@/components/ui/MapPin";
import { ENTITY_ICONS } from "@/constants/history";
import { STREET_SPAN } from "@/constants/map";
import { RADII } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import { Text } from "@/components/ui/Text";
import type { Project } from "@/types/billing";
import { fitRegion } from "@/utils/map-viewport";

/** A project can have thousands of sites; the Map tab clusters them all. */
const MAX_PIN_COUNT = 30;
/** Leaves room for a pin, which is drawn above its position. */
const REGION_PADDING_RATIO = 1.9;

export function SitesMap({ sites }: Pick<Project, "sites">) {
  const { MapView } = useAdapters();
  const { projects } = useStrings();
  const { isDark } = useTheme();
  const pinnedSites = sites.slice(0, MAX_PIN_COUNT);
  return (
    <>
      <View style={styles.frame}>
        <MapView
          key={pinnedSites.length}
          isStatic
          isDark={isDark}
          accessibilityLabel={projects.sitesMap}
          initialRegion={fitRegion(pinnedSites, REGION_PADDING_RATIO, STREET_SPAN.latDelta)}
          markers={pinnedSites.map(({ id, lat, lng }) => ({
            id,
            position: { lat, lng },
            content: <MapPin icon={ENTITY_ICONS.site} tone="green" />,
          }))}
          style={styles.map}
        />
      </View>
      {sites.length > MAX_PIN_COUNT && (
        <Text variant="caption" color="textMuted">
          {projects.formatPinLimit(MAX_PIN_COUNT)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADII.card },
  map: { height: 200 },
});
