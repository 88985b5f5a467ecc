import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { PermissionDeniedState } from "@/components/ui/states";
import { showToast } from "@/components/ui/Toast";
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
  const { map } = useStrings();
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
      <Sheet
        isOpen={isExplaining && !isGranted}
        title={map.myLocation}
        onClose={() => setIsExplaining(false)}
      >
        <PermissionDeniedState icon="crosshairs-off" title={map.locationDeniedTitle} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "flex-end" } });
