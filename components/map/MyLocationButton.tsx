import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { showToast } from "@/components/ui/Toast";
import { useAdapters } from "@/context/AppProvider";
import type { useLocation } from "@/hooks/use-location";
import { useStrings } from "@/hooks/use-strings";
import type { Coordinates } from "@/platform/map-view";
import { calculateDistanceM } from "@/utils/distance";

/** A smaller correction is not worth moving a map that the user may have panned since. */
const MIN_CORRECTION_M = 100;

interface MyLocationButtonProps {
  location: ReturnType<typeof useLocation>;
  onLocate: (position: Coordinates) => void;
}

export function MyLocationButton({ location, onLocate }: MyLocationButtonProps) {
  const { map, states } = useStrings();
  const { system } = useAdapters();
  const [isExplaining, setIsExplaining] = useState(false);
  const isGranted = location.permission === "granted";

  async function locatePhone() {
    const isAllowed = isGranted || (await location.requestPermission()) === "granted";
    if (!isAllowed) return setIsExplaining(true);
    // The known position answers the tap at once; a fresh one can take 20 s.
    const knownFix = location.fix;
    if (knownFix) onLocate(knownFix);
    const freshFix = await location.refresh();
    if (!freshFix) {
      if (!knownFix) showToast("error", map.locationUnavailable);
    } else if (!knownFix || calculateDistanceM(knownFix, freshFix) > MIN_CORRECTION_M) {
      onLocate(freshFix);
    }
  }

  return (
    <View style={styles.button}>
      <IconButton
        variant="floating"
        icon={location.fix ? "crosshairs-gps" : "crosshairs"}
        label={map.myLocation}
        onPress={() => void locatePhone()}
      />
      <ConfirmSheet
        isOpen={isExplaining && !isGranted}
        title={map.locationDeniedTitle}
        message={map.locationDeniedMessage}
        confirmLabel={states.openSettings}
        onClose={() => setIsExplaining(false)}
        onConfirm={() => void system.openSettings()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "flex-end" } });
