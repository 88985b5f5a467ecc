import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import { MapPin } from "@/components/ui/MapPin";
import { Notice } from "@/components/ui/Notice";
import type { IconName } from "@/constants/icons";
import { LOW_ACCURACY_THRESHOLD_M } from "@/constants/limits";
import { DEFAULT_MAP_CENTER, STREET_SPAN } from "@/constants/map";
import { RADII, SPACING } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import { useLocation } from "@/hooks/use-location";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import type { Coordinates, MapMarker, MapViewHandle } from "@/platform/map-view";
import { useFeedAreaStore } from "@/stores/feed-area";

interface PinFieldProps {
  icon: IconName;
  value: Coordinates | null;
  onChange: (pin: Coordinates) => void;
  error?: string;
}

function getInitialCenter(): Coordinates {
  const { lastLocation, chosenCenter } = useFeedAreaStore.getState();
  return lastLocation ?? chosenCenter ?? DEFAULT_MAP_CENTER;
}

export function PinField({ icon, value: pin, onChange, error }: PinFieldProps) {
  const { feed, map, newReport, states } = useStrings();
  const { isDark } = useTheme();
  const { MapView, system } = useAdapters();
  const location = useLocation();
  const mapRef = useRef<MapViewHandle>(null);
  const [region, setRegion] = useState(() => ({ ...(pin ?? getInitialCenter()), ...STREET_SPAN }));
  const freshFix = location.isFresh ? location.fix : null;

  function placePin({ lat, lng }: Coordinates) {
    onChange({ lat, lng });
  }

  function centerPinOn({ lat, lng }: Coordinates) {
    placePin({ lat, lng });
    mapRef.current?.animateToRegion({ lat, lng, ...STREET_SPAN });
  }

  // GPS only places a missing pin. It never moves one that was dragged, prefilled or restored.
  const placeMissingPin = useEffectEvent(centerPinOn);
  useEffect(() => {
    if (!pin && freshFix) placeMissingPin(freshFix);
  }, [pin, freshFix]);

  // Home's own request can be skipped, and a pin from GPS saves placing one by hand.
  const { requestPermission } = location;
  const needsPermission = !pin && location.permission === "undetermined";
  useEffect(() => {
    if (needsPermission) void requestPermission();
  }, [needsPermission, requestPermission]);

  async function movePinToLocation() {
    if (location.permission === "blocked") return system.openSettings();
    if ((await requestPermission()) !== "granted") return;
    const fix = await location.refresh();
    if (fix) centerPinOn(fix);
  }

  const isLocationRefused = location.permission === "denied" || location.permission === "blocked";
  const isPinApproximate =
    pin?.lat === freshFix?.lat && (freshFix?.accuracyM ?? 0) > LOW_ACCURACY_THRESHOLD_M;
  const emptyHint = location.isLocating ? newReport.locating : newReport.tapHint;
  const marker: MapMarker | null = pin && {
    id: "pin",
    position: pin,
    content: <MapPin icon={icon} tone="amber" isSelected />,
    contentKey: icon,
    accessibilityLabel: newReport.pin,
    onDragEnd: placePin,
  };

  return (
    <Field label={newReport.location} hint={pin ? newReport.dragHint : emptyHint} error={error}>
      {!pin && isLocationRefused && (
        <Notice
          tone="amber"
          icon="crosshairs-off"
          title={map.locationDeniedTitle}
          action={{
            label: location.permission === "blocked" ? states.openSettings : feed.allowLocation,
            onPress: () => void movePinToLocation(),
          }}
        />
      )}
      <View style={styles.frame}>
        <MapView
          ref={mapRef}
          isDark={isDark}
          accessibilityLabel={newReport.locationMap}
          initialRegion={region}
          markers={marker ? [marker] : []}
          onRegionChange={setRegion}
          onPress={placePin}
          style={styles.map}
        />
        <View style={styles.locateButton}>
          <IconButton
            variant="floating"
            icon="crosshairs-gps"
            label={feed.useMyLocation}
            isDisabled={location.isLocating}
            onPress={() => void movePinToLocation()}
          />
        </View>
      </View>
      {!pin && (
        <Button
          isCompact
          variant="secondary"
          icon="map-marker-plus"
          label={newReport.placePin}
          onPress={() => placePin(region)}
        />
      )}
      {isPinApproximate && (
        <Notice tone="amber" icon="crosshairs-question" title={newReport.lowAccuracy} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADII.card },
  map: { height: 190 },
  locateButton: { position: "absolute", right: SPACING.sm, top: SPACING.sm },
});
