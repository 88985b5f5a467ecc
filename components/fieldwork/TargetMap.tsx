import { StyleSheet, View } from "react-native";

import { MapPin } from "@/components/ui/MapPin";
import { RADII } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import type { Coordinates, MapMarker, MapRegion } from "@/platform/map-view";
import { calculateDistanceM, METERS_PER_DEGREE } from "@/utils/distance";
import { fitRegion } from "@/utils/map-viewport";

const REGION_PADDING_RATIO = 1.3;
/** A pin is drawn above its position, over about this share of the content's height. */
const PIN_HEIGHT_RATIO = 0.45;
const CIRCLE_FILL_ALPHA_HEX = "29";

interface TargetMapProps {
  target: Coordinates & { radiusM: number };
  /** A second point to compare with the target. */
  position?: Coordinates;
  /** "camera" for where a photo was taken, "walk" for where the user is. */
  positionIcon?: "camera" | "walk";
}

function fitTargetRegion({ target, position = target }: TargetMapProps): MapRegion {
  const radius = target.radiusM / METERS_PER_DEGREE;
  const corners = [-radius, radius].map((offset) => ({
    lat: target.lat + offset,
    lng: target.lng + offset,
  }));
  const pinHeight = (Math.abs(position.lat - target.lat) + radius) * PIN_HEIGHT_RATIO;
  const pinTop = { lat: position.lat + pinHeight, lng: position.lng };
  return fitRegion([...corners, position, pinTop], REGION_PADDING_RATIO);
}

/** A still map of the work location with its radius, and optionally a second point. */
export function TargetMap({ target, position, positionIcon = "camera" }: TargetMapProps) {
  const { MapView } = useAdapters();
  const { submissions } = useStrings();
  const { isDark, tones } = useTheme();
  const region = fitTargetRegion({ target, position });
  const distanceM = position ? calculateDistanceM(position, target) : Infinity;
  const positionTone = positionIcon === "camera" && distanceM > target.radiusM ? "red" : "blue";

  // Any nearer, the second pin would half cover the target's, and the circle marks the site.
  const hasTargetPin = distanceM > target.radiusM / 2;

  const markers: MapMarker[] = [];
  if (hasTargetPin) {
    markers.push({ id: "target", position: target, content: <MapPin icon="flag" tone="green" /> });
  }
  if (position) {
    const content = <MapPin icon={positionIcon} tone={positionTone} />;
    markers.push({ id: "position", position, content, zIndex: 1 });
  }
  const color = tones[positionTone].text;
  const lines =
    position && hasTargetPin
      ? [{ id: "offset", points: [target, position], color, isDashed: true }]
      : [];

  return (
    <View style={styles.frame}>
      <MapView
        key={Object.values(region).join()}
        isStatic
        isDark={isDark}
        accessibilityLabel={submissions.mapLabel}
        initialRegion={region}
        markers={markers}
        circles={[
          {
            id: "radius",
            center: target,
            radiusM: target.radiusM,
            strokeColor: tones.green.text,
            fillColor: tones.green.text + CIRCLE_FILL_ALPHA_HEX,
          },
        ]}
        lines={lines}
        style={styles.map}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADII.card },
  map: { height: 170 },
});
