import { StyleSheet, View } from "react-native";

import { MapPin } from "@/components/ui/MapPin";
import { RADII } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import type { Coordinates, MapMarker, MapRegion } from "@/platform/map-view";
import { calculateDistanceM } from "@/utils/distance";
import { fitRegion } from "@/utils/map-viewport";

const METERS_PER_DEGREE = 111_195;
const REGION_PADDING_RATIO = 1.3;
/** A pin is drawn above its position, over about this share of the content's height. */
const PIN_HEIGHT_RATIO = 0.45;
const CIRCLE_FILL_ALPHA_HEX = "29";

interface TargetMapProps {
  target: Coordinates & { radiusM: number };
  /** Where a photo was taken. */
  capture?: Coordinates;
}

function fitTargetRegion({ target, capture = target }: TargetMapProps): MapRegion {
  const radius = target.radiusM / METERS_PER_DEGREE;
  const corners = [-radius, radius].map((offset) => ({
    lat: target.lat + offset,
    lng: target.lng + offset,
  }));
  const pinHeight = (Math.abs(capture.lat - target.lat) + radius) * PIN_HEIGHT_RATIO;
  const pinTop = { lat: capture.lat + pinHeight, lng: capture.lng };
  return fitRegion([...corners, capture, pinTop], REGION_PADDING_RATIO);
}

/** A still map of the work location with its radius, and optionally the capture point. */
export function TargetMap({ target, capture }: TargetMapProps) {
  const { MapView } = useAdapters();
  const { submissions } = useStrings();
  const { isDark, tones } = useTheme();
  const region = fitTargetRegion({ target, capture });
  const distanceM = capture ? calculateDistanceM(capture, target) : Infinity;
  const captureTone = distanceM > target.radiusM ? "red" : "blue";

  const markers: MapMarker[] = [];
  // Any nearer, the capture's pin would half cover this one, and the circle marks the site.
  if (distanceM > target.radiusM / 2) {
    markers.push({ id: "target", position: target, content: <MapPin icon="flag" tone="green" /> });
  }
  if (capture) {
    const content = <MapPin icon="camera" tone={captureTone} />;
    markers.push({ id: "capture", position: capture, content, zIndex: 1 });
  }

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
        lines={
          capture && [
            {
              id: "offset",
              points: [target, capture],
              color: tones[captureTone].text,
              isDashed: true,
            },
          ]
        }
        style={styles.map}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADII.card },
  map: { height: 170 },
});
