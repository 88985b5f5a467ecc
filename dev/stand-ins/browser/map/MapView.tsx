import * as L from "leaflet";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { MapRegion, MapViewProps } from "@/platform/map-view";

import { createBasemap } from "./basemap";
import { Marker, UserLocationMarker } from "./Marker";

function getBounds({ lat, lng, latDelta, lngDelta }: MapRegion): L.LatLngBounds {
  return L.latLngBounds(
    [lat - latDelta / 2, lng - lngDelta / 2],
    [lat + latDelta / 2, lng + lngDelta / 2],
  );
}

function getRegion(map: L.Map): MapRegion {
  const bounds = map.getBounds();
  const { lat, lng } = map.getCenter();
  const latDelta = bounds.getNorth() - bounds.getSouth();
  return { lat, lng, latDelta, lngDelta: bounds.getEast() - bounds.getWest() };
}

export function MapView({
  ref,
  markers,
  circles,
  lines,
  isDark,
  isStatic,
  ...props
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);
  const [initialRegion] = useState(props.initialRegion);
  const handleMoveEnd = useEffectEvent((region: MapRegion) => props.onRegionChange?.(region));
  const handleClick = useEffectEvent(({ lat, lng }: L.LatLng) => props.onPress?.({ lat, lng }));

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const leafletMap = L.map(container, {
      attributionControl: false,
      zoomControl: false,
      keyboard: false,
      fadeAnimation: false,
      zoomAnimation: false,
      trackResize: false,
      zoomSnap: 0,
      maxZoom: 20,
    });
    leafletMap.on("moveend", () => handleMoveEnd(getRegion(leafletMap)));
    leafletMap.on("click", (event) => handleClick(event.latlng));

    // The container has no size until layout, and again while its screen is hidden.
    let hasView = false;
    const observer = new ResizeObserver(() => {
      if (container.clientWidth === 0 || container.clientHeight === 0) return;
      if (hasView) {
        leafletMap.invalidateSize();
      } else {
        hasView = true;
        leafletMap.fitBounds(getBounds(initialRegion));
        setMap(leafletMap);
      }
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      leafletMap.remove();
    };
  }, [initialRegion]);

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => void map?.fitBounds(getBounds(region), { animate: false }),
  }));

  useEffect(() => {
    if (!map) return;
    const basemap = createBasemap(isDark ? "dark" : "light").addTo(map);
    return () => void basemap.remove();
  }, [map, isDark]);

  useEffect(() => {
    if (!map) return;
    const shapes = L.layerGroup().addTo(map);
    for (const { center, radiusM, strokeColor, fillColor } of circles ?? []) {
      const style = { color: strokeColor, weight: 2, fillColor, fillOpacity: 1 };
      L.circle(center, { ...style, radius: radiusM, interactive: false }).addTo(shapes);
    }
    for (const { points, color, isDashed } of lines ?? []) {
      const dashArray = isDashed ? "6 6" : undefined;
      L.polyline(points, { color, dashArray, weight: 2, interactive: false }).addTo(shapes);
    }
    return () => void shapes.remove();
  }, [map, circles, lines]);

  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      testID={props.testID}
      style={[styles.frame, props.style]}
    >
      <div ref={containerRef} inert={isStatic} style={{ position: "absolute", inset: 0 }} />
      {map && markers?.map((marker) => <Marker key={marker.id} map={map} marker={marker} />)}
      {map && props.showsUserLocation && <UserLocationMarker map={map} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
