import { StyleSheet, View } from "react-native";

import { getPinAppearance } from "@/components/map/pin-appearance";
import { SquarePin } from "@/components/map/SquarePin";
import { ClusterPin, MapPin } from "@/components/ui/MapPin";
import type { Strings } from "@/constants/i18n";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import type { MapMarker } from "@/platform/map-view";
import type { Cluster } from "@/utils/map-clusters";
import { getPinKey, type Pin } from "@/utils/map-pins";
import { joinMetadata } from "@/utils/text";

export function buildPinMarker(pin: Pin, isSelected: boolean, strings: Strings): MapMarker {
  const { icon, tone, title, kind, status } = getPinAppearance(pin, strings);
  const Shape = pin.layer === "reports" ? MapPin : SquarePin;
  return {
    id: getPinKey(pin),
    position: { lat: pin.lat, lng: pin.lng },
    content: (
      <View style={styles.target}>
        <Shape icon={icon} tone={tone} isSelected={isSelected} />
      </View>
    ),
    contentKey: `${icon}/${tone}/${isSelected}`,
    accessibilityLabel: joinMetadata(title, kind, status && strings.statuses[status]),
    zIndex: isSelected ? 1 : 0,
  };
}

export function buildClusterMarker(
  { lat, lng, count }: Cluster,
  formattedCount: string,
  strings: Strings,
): MapMarker {
  return {
    // The index's own cluster ids change with every response, which would redraw every marker.
    id: `cluster-${lat},${lng}`,
    position: { lat, lng },
    content: (
      <View style={styles.target}>
        <ClusterPin count={count} />
      </View>
    ),
    contentKey: formattedCount,
    accessibilityLabel: strings.map.formatCluster(formattedCount),
  };
}

const styles = StyleSheet.create({
  // A marker is anchored at its bottom centre, so the pin's tip stays there.
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "flex-end",
  },
});
