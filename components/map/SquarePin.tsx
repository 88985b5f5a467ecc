import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import type { IconName } from "@/constants/icons";
import { lightTheme, MEDIA_COLORS, type Tone } from "@/constants/theme";

interface SquarePinProps {
  icon: IconName;
  tone: Tone;
  isSelected: boolean;
}

/** Marks an asset, site or project, whose shape tells it from a report of the same colour. */
export function SquarePin({ icon, tone, isSelected }: SquarePinProps) {
  const size = isSelected ? 46 : 34;
  const backgroundColor = lightTheme.tones[tone].text;
  return (
    <View style={styles.pin}>
      <View style={[styles.head, { width: size, height: size, backgroundColor }]}>
        <Icon name={icon} size={size * 0.55} color={MEDIA_COLORS.foreground} />
      </View>
      <View style={[styles.tip, { borderTopColor: backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { alignItems: "center" },
  head: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    borderWidth: 2,
    borderColor: MEDIA_COLORS.foreground,
  },
  tip: {
    marginTop: -3,
    borderTopWidth: 9,
    borderLeftWidth: 7,
    borderRightWidth: 7,
    borderLeftColor: "transparent",
    borderRightColor: "transparent",
  },
});
