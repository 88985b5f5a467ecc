import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { buildClusterMarker, buildPinMarker } from "@/components/map/map-markers";
import { MapFilterBar } from "@/components/map/MapFilterBar";
import { MapStatus } from "@/components/map/MapStatus";
import { MyLocationButton } from "@/components/map/MyLocationButton";
import { PinPreview } from "@/components/map/PinPreview";
import { showErrorToast } from "@/components/ui/Toast";
import { SPACING, TAB_BAR } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import { useLoadClusterPins } from "@/hooks/queries/map";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useFeedCenter } from "@/hooks/use-feed-center";
import { useFormatter } from "@/hooks/use-formatter";
import { NEIGHBOURHOOD_ZOOM, useMapCamera } from "@/hooks/use-map-camera";
import { useMapContent } from "@/hooks/use-map-content";
import { useMapLayers } from "@/hooks/use-map-layers";
import { usePinSelection } from "@/hooks/use-pin-selection";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import type { MapMarker } from "@/platform/map-view";
import type { Cluster } from "@/utils/map-clusters";
import { getPinKey, type Pin } from "@/utils/map-pins";

export function MapScreen() {
  const strings = useStrings();
  const { formatNumber } = useFormatter();
  const { isDark } = useTheme();
  const { MapView } = useAdapters();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const { center, location } = useFeedCenter();
  const { mapKey, mapRef, region, setRegion, bounds, zoom, moveTo } = useMapCamera(center);
  const layerState = useMapLayers();
  const { layers } = layerState;
  const content = useMapContent(bounds, layers);
  const { clusterIndex, filters } = content;
  const clusterLoader = useLoadClusterPins(layers, filters);
  const selection = usePinSelection(JSON.stringify([layers, filters]));
  const { pin: selectedPin, selectPins } = selection;

  function openCluster(cluster: Cluster) {
    const action = clusterIndex.getClusterAction(cluster, zoom);
    selectPins(action.type === "preview" ? action.pins : []);
    if (action.type === "zoom") moveTo(cluster, action.zoom);
    if (action.type === "load") {
      clusterLoader.mutate(cluster, { onSuccess: selectPins, onError: showErrorToast });
    }
  }

  function buildMarker(item: Pin | Cluster): MapMarker {
    if ("clusterId" in item) {
      const marker = buildClusterMarker(item, formatNumber(item.count), strings);
      return { ...marker, onPress: () => openCluster(item) };
    }
    const isSelected = selectedPin !== undefined && getPinKey(item) === getPinKey(selectedPin);
    return { ...buildPinMarker(item, isSelected, strings), onPress: () => selectPins([item]) };
  }

  const markers = clusterIndex.listMarkers(bounds, zoom).map(buildMarker);
  const isEmpty = markers.length === 0;
  // A selected pin inside a cluster is drawn over it.
  if (selectedPin && !markers.some(({ id }) => id === getPinKey(selectedPin))) {
    markers.push(buildPinMarker(selectedPin, true, strings));
  }

  return (
    <View style={styles.screen}>
      <MapView
        key={mapKey}
        ref={mapRef}
        initialRegion={region}
        markers={markers}
        isDark={isDark}
        // The location dot keeps the GPS on for as long as it is shown.
        showsUserLocation={isFocused && location.permission === "granted"}
        accessibilityLabel={strings.tabs.Map}
        onRegionChange={setRegion}
        onPress={() => selectPins([])}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.overlay, { top: top + SPACING.sm }]}>
        <MapFilterBar {...layerState} />
        <MapStatus
          content={content}
          layers={layers}
          isEmpty={isEmpty}
          isLoadingCluster={clusterLoader.isPending}
        />
      </View>
      <View style={[styles.overlay, { bottom: bottomInset + SPACING.md }]}>
        <MyLocationButton
          location={location}
          onLocate={(position) => moveTo(position, Math.max(zoom, NEIGHBOURHOOD_ZOOM))}
        />
        <PinPreview selection={selection} origin={location.fix} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    position: "absolute",
    left: TAB_BAR.sideMargin,
    right: TAB_BAR.sideMargin,
    gap: SPACING.md,
    pointerEvents: "box-none",
  },
});
