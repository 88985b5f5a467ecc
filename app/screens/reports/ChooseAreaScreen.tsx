import { useRef, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { MapPin } from "@/components/ui/MapPin";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { CITY_SPAN, DEFAULT_MAP_CENTER } from "@/constants/map";
import { RADII, SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import type { Coordinates, MapViewHandle } from "@/platform/map-view";
import { useFeedAreaStore } from "@/stores/feed-area";
import type { ScreenProps } from "@/types/navigation";

export function ChooseAreaScreen({ navigation }: ScreenProps<"ChooseArea">) {
  const styles = useStyles();
  const { feed } = useStrings();
  const { isDark } = useTheme();
  const { MapView } = useAdapters();
  const bottomInset = useBottomInset();
  const mapRef = useRef<MapViewHandle>(null);
  const chosenCenter = useFeedAreaStore((area) => area.chosenCenter);
  const [region, setRegion] = useState({ ...(chosenCenter ?? DEFAULT_MAP_CENTER), ...CITY_SPAN });

  function applyArea(center: Coordinates | null) {
    useFeedAreaStore.setState({ chosenCenter: center });
    navigation.goBack();
  }

  return (
    <Screen title={feed.noLocationTitle}>
      <View style={styles.frame}>
        <MapView
          ref={mapRef}
          isDark={isDark}
          accessibilityLabel={feed.areaMap}
          initialRegion={region}
          onRegionChange={setRegion}
          onPress={(position) => mapRef.current?.animateToRegion({ ...region, ...position })}
          style={styles.map}
        />
        <View style={styles.upperHalf}>
          <MapPin icon="home" tone="amber" isSelected />
        </View>
      </View>
      <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>
        <Text variant="label" color="textMuted" style={styles.hint}>
          {feed.areaHint}
        </Text>
        <Button
          label={feed.confirmArea}
          onPress={() => applyArea({ lat: region.lat, lng: region.lng })}
        />
        {chosenCenter && (
          <Button variant="text" label={feed.useMyLocation} onPress={() => applyArea(null)} />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    overflow: "hidden",
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
  },
  map: { flex: 1 },
  // Puts the pin's tip on the centre of the map.
  upperHalf: {
    position: "absolute",
    top: 0,
    width: "100%",
    height: "50%",
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
  },
  hint: { textAlign: "center" },
}));
