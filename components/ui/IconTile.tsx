import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import type { IconName } from "@/constants/icons";
import { RADII, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

interface IconTileProps {
  icon: IconName;
  tone?: Tone | "brand";
  size?: number;
}

export function IconTile({ icon, tone = "grey", size = 44 }: IconTileProps) {
  const { colors, tones } = useTheme();
  const { text, fill } =
    tone === "brand" ? { text: colors.onBrand, fill: colors.brand } : tones[tone];
  const borderRadius = Math.max(RADII.control, size / 3.5);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: fill }]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
