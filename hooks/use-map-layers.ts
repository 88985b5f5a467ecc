import { useMemo, useState } from "react";

import { useRole } from "@/hooks/use-role";
import type { MapLayer } from "@/utils/map-pins";

const PUBLIC_LAYERS: MapLayer[] = ["reports", "assets"];
const STAFF_LAYERS: MapLayer[] = [...PUBLIC_LAYERS, "sites", "projects"];

export function useMapLayers() {
  const availableLayers = useRole() === "citizen" ? PUBLIC_LAYERS : STAFF_LAYERS;
  const [hiddenLayers, setHiddenLayers] = useState<MapLayer[]>([]);
  const layers = useMemo(
    () => availableLayers.filter((layer) => !hiddenLayers.includes(layer)),
    [availableLayers, hiddenLayers],
  );

  function toggleLayer(layer: MapLayer) {
    setHiddenLayers((hidden) =>
      hidden.includes(layer) ? hidden.filter((other) => other !== layer) : [...hidden, layer],
    );
  }

  return { availableLayers, layers, toggleLayer };
}
