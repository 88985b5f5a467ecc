import { getPinAppearance } from "@/components/map/pin-appearance";
import { SquarePin } from "@/components/map/SquarePin";
import { ClusterPin, MapPin } from "@/components/ui/MapPin";
import type { Strings } from "@/constants/i18n";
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
    content: <Shape icon={icon} tone={tone} isSelected={isSelected} />,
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
    content: <ClusterPin count={count} />,
    contentKey: formattedCount,
    accessibilityLabel: strings.map.formatCluster(formattedCount),
  };
}
