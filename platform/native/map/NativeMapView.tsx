import { useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Circle, Polyline } from "react-native-maps";

import type { MapRegion, MapViewProps } from "@/platform/map-view";
import { fromLatLng, fromNativeRegion, toLatLng, toNativeRegion } from "./conversions";
import { NativeMarker } from "./NativeMarker";

const ANIMATION_DURATION_MS = 350;
const DASH_PATTERN = [8, 8];

export function NativeMapView({
  ref,
  initialRegion,
  markers = [],
  circles = [],
  lines = [],
  showsUserLocation = false,
  isStatic = false,
  isDark = false,
  onRegionChange,
  onPress,
  ...viewProps
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  // Google Maps drops an animation until it is ready, and reads `initialRegion` at that moment.
  // Passing the latest region covers that case and the new map after a theme change.
  const [latestRegion, setLatestRegion] = useState(initialRegion);
  const colorScheme = isDark ? "dark" : "light";

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      setLatestRegion(region);
      mapRef.current?.animateToRegion(toNativeRegion(region), ANIMATION_DURATION_MS);
    },
  }));

  function handleRegionChange(region: MapRegion) {
    setLatestRegion(region);
    onRegionChange?.(region);
  }

  return (
    <View {...viewProps} pointerEvents={isStatic ? "none" : "auto"}>
      <MapView
        // Google Maps reads the colour scheme only when the map is created.
        key={Platform.OS === "android" ? colorScheme : undefined}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={toNativeRegion(latestRegion)}
        userInterfaceStyle={colorScheme}
        showsUserLocation={showsUserLocation}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        scrollEnabled={!isStatic}
        zoomEnabled={!isStatic}
        onRegionChangeComplete={(region) => handleRegionChange(fromNativeRegion(region))}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== "marker-press") onPress?.(fromLatLng(nativeEvent.coordinate));
        }}
        // Google Maps reports a tap on a place's label here, and not to `onPress`.
        onPoiClick={({ nativeEvent }) => onPress?.(fromLatLng(nativeEvent.coordinate))}
      >
        {circles.map(({ id, center, radiusM, ...colors }) => (
          <Circle key={id} center={toLatLng(center)} radius={radiusM} strokeWidth={2} {...colors} />
        ))}
        {lines.map(({ id, points, color, isDashed }) => (
          <Polyline
            key={id}
            coordinates={points.map(toLatLng)}
            strokeColor={color}
            strokeWidth={2}
            lineDashPattern={isDashed ? DASH_PATTERN : undefined}
          />
        ))}
        {markers.map((marker) => (
          <NativeMarker key={marker.id} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}
