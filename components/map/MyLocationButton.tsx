import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Sheet } from "@/components/ui/Sheet";
import { PermissionDeniedState } from "@/components/ui/states";
import { showToast } from "@/components/ui/Toast";
import type { useLocation } from "@/hooks/use-location";
import { useStrings } from "@/hooks/use-strings";
import type { Coordinates } from "@/platform/map-view";

interface MyLocationButtonProps {
  location: ReturnType<typeof useLocation>;
  onLocate: (position: Coordinates) => void;
}

export function MyLocationButton({ location, onLocate }: MyLocationButtonProps) {
  const { map } = useStrings();
  const [isExplaining, setIsExplaining] = useState(false);

  async function locatePhone() {
    if (location.permission === "blocked") return setIsExplaining(true);
    if (location.permission !== "granted") {
      if ((await location.requestPermission()) !== "granted") return;
    }
    // The known position answers the tap at once; a fresh one can take 20 s.
    if (location.fix) onLocate(location.fix);
    const freshFix = await location.refresh();
    if (freshFix) onLocate(freshFix);
    else if (!location.fix) showToast("error", map.locationUnavailable);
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
        isOpen={isExplaining && location.permission === "blocked"}
        title={map.myLocation}
        onClose={() => setIsExplaining(false)}
      >
        <PermissionDeniedState icon="crosshairs-off" title={map.locationDeniedTitle} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "flex-end" } });
