import { StyleSheet, View } from "react-native";

import { MapPin } from "@/components/ui/MapPin";
import type { IconName } from "@/constants/icons";
import { STREET_SPAN } from "@/constants/map";
import { RADII, type Tone } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import { useTheme } from "@/hooks/use-theme";
import type { Coordinates } from "@/platform/map-view";

interface MapSnippetProps {
  position: Coordinates;
  icon: IconName;
  tone: Tone;
  label: string;
}

/** A small, still map of one location. */
export function MapSnippet({ position: { lat, lng }, icon, tone, label }: MapSnippetProps) {
  const { MapView } = useAdapters();
  const { isDark } = useTheme();
  return (
    <View style={styles.frame}>
      <MapView
        key={`${lat},${lng}`}
        isStatic
        isDark={isDark}
        accessibilityLabel={label}
        initialRegion={{ lat, lng, ...STREET_SPAN }}
        markers={[
          {
            id: "position",
            position: { lat, lng },
            content: <MapPin icon={icon} tone={tone} />,
            contentKey: `${icon}/${tone}`,
          },
        ]}
        style={styles.map}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADII.card },
  map: { height: 150 },
});
