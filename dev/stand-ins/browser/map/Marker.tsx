import * as L from "leaflet";
import { useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";

import type { Coordinates, MapMarker } from "@/platform/map-view";

interface MarkerProps {
  map: L.Map;
  marker: MapMarker;
}

export function Marker({ map, marker }: MarkerProps) {
  const { position, anchor, zIndex = 0 } = marker;
  const isDraggable = marker.onDragEnd !== undefined;
  const isInteractive = isDraggable || marker.onPress !== undefined;
  const [contentElement] = useState(() => document.createElement("div"));
  const [leafletMarker] = useState(() => {
    // Only the content has a size, so only the content receives pointer events.
    const icon = L.divIcon({ html: contentElement, className: "", iconSize: [0, 0] });
    return L.marker(position, { icon, keyboard: false, draggable: isDraggable });
  });
  const handleClick = useEffectEvent(() => marker.onPress?.());
  const handleDragEnd = useEffectEvent(({ lat, lng }: L.LatLng) =>
    marker.onDragEnd?.({ lat, lng }),
  );

  useEffect(() => {
    const handlers = {
      click: () => handleClick(),
      dragend: () => handleDragEnd(leafletMarker.getLatLng()),
    };
    leafletMarker.on(handlers).addTo(map);
    return () => void leafletMarker.off(handlers).remove();
  }, [map, leafletMarker]);

  useEffect(() => {
    // Leaflet adds the marker's pixel row to the offset, so one step must exceed any map height.
    leafletMarker.setLatLng([position.lat, position.lng]).setZIndexOffset(zIndex * 10_000);
  }, [leafletMarker, position.lat, position.lng, zIndex]);

  return createPortal(
    <div
      role={marker.accessibilityLabel && (isInteractive ? "button" : "img")}
      aria-label={marker.accessibilityLabel}
      data-testid={`marker-${marker.id}`}
      style={{
        position: "absolute",
        display: "flex",
        width: "max-content",
        translate: anchor === "center" ? "-50% -50%" : "-50% -100%",
      }}
    >
      {marker.content}
    </div>,
    contentElement,
  );
}

const USER_LOCATION_DOT = (
  <div
    style={{
      width: 14,
      height: 14,
      border: "3px solid #fff",
      borderRadius: "50%",
      background: "#1a73e8",
      boxShadow: "0 0 0 11px #1a73e830",
    }}
  />
);

export function UserLocationMarker({ map }: { map: L.Map }) {
  const [position, setPosition] = useState<Coordinates | null>(null);

  useEffect(() => {
    const watchId = navigator.geolocation.watchPosition(({ coords }) =>
      setPosition({ lat: coords.latitude, lng: coords.longitude }),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  }, []);

  if (!position) return null;
  return (
    <Marker
      map={map}
      marker={{ id: "user", position, anchor: "center", zIndex: -1, content: USER_LOCATION_DOT }}
    />
  );
}
