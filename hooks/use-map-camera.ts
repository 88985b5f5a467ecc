import { useRef, useState } from "react";
import { useWindowDimensions } from "react-native";

import { DEFAULT_MAP_CENTER } from "@/constants/map";
import type { Coordinates, MapViewHandle } from "@/platform/map-view";
import { calculateDistanceM } from "@/utils/distance";
import { buildRegion, getRequestBounds, getZoom } from "@/utils/map-viewport";

export const NEIGHBOURHOOD_ZOOM = 15;
/** A map adjusts its first region slightly; a greater distance is the user's own pan. */
const MIN_PAN_DISTANCE_M = 100;

/** The viewport of a full-screen map, which opens on `center` or moves there once it is known. */
export function useMapCamera(center: Coordinates | null) {
  const size = useWindowDimensions();
  const mapRef = useRef<MapViewHandle>(null);
  const [hadCenter, setHadCenter] = useState(center !== null);
  const [mapKey, setMapKey] = useState("initial");
  const [region, setRegion] = useState(() =>
    buildRegion(center ?? DEFAULT_MAP_CENTER, NEIGHBOURHOOD_ZOOM, size),
  );

  function moveTo(position: Coordinates, zoom: number) {
    mapRef.current?.animateToRegion(buildRegion(position, zoom, size));
  }

  // A map that is not ready yet drops an animation, so the first centre remounts it instead.
  if (center && !hadCenter) {
    setHadCenter(true);
    if (calculateDistanceM(region, DEFAULT_MAP_CENTER) < MIN_PAN_DISTANCE_M) {
      setRegion(buildRegion(center, NEIGHBOURHOOD_ZOOM, size));
      setMapKey("centered");
    }
  }

  const bounds = getRequestBounds(region);
  return { mapKey, mapRef, region, setRegion, bounds, zoom: getZoom(region, size), moveTo };
}
