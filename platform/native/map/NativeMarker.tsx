import { useEffect, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";

import type { MapMarker } from "@/platform/map-view";
import { fromLatLng, toLatLng } from "./conversions";

/** Long enough for the icon font and the SVG of a pin to draw. */
const RASTERIZE_DELAY_MS = 500;

export function NativeMarker({ marker }: { marker: MapMarker }) {
  const { contentKey = "", onDragEnd } = marker;
  const [height, setHeight] = useState(0);
  const [rasterizedKey, setRasterizedKey] = useState<string | null>(null);
  const isCentered = marker.anchor === "center";

  // While `tracksViewChanges` is on, Android redraws the marker's bitmap on every frame.
  useEffect(() => {
    if (height === 0) return;
    const timer = setTimeout(() => setRasterizedKey(contentKey), RASTERIZE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [contentKey, height]);

  return (
    <Marker
      identifier={marker.id}
      coordinate={toLatLng(marker.position)}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isCentered ? 0.5 : 1 }}
      centerOffset={{ x: 0, y: isCentered ? 0 : -height / 2 }}
      tracksViewChanges={rasterizedKey !== contentKey}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      draggable={onDragEnd !== undefined}
      onDragEnd={(event) => onDragEnd?.(fromLatLng(event.nativeEvent.coordinate))}
      onPress={() => marker.onPress?.()}
      stopPropagation
    >
      <View collapsable={false} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        {marker.content}
      </View>
    </Marker>
  );
}
