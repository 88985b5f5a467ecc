import type { PropsWithChildren } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Icon } from "@/components/ui/Icon";
import type { IconName } from "@/constants/icons";
import { lightTheme, MEDIA_COLORS, TYPOGRAPHY, type Tone } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";

const TEARDROP_PATH = "M20 46.5 7.3 32.7a18 18 0 1 1 25.4 0Z";
const HEIGHT_RATIO = 48 / 40;

/** The tip is at the bottom centre, which is a marker's default anchor. */
function Teardrop({ width, color, children }: PropsWithChildren<{ width: number; color: string }>) {
  return (
    <View>
      <Svg width={width} height={width * HEIGHT_RATIO} viewBox="0 0 40 48">
        <Path
          d={TEARDROP_PATH}
          fill={color}
          stroke={MEDIA_COLORS.foreground}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.head, { width, height: width }]}>{children}</View>
    </View>
  );
}

interface MapPinProps {
  icon: IconName;
  tone: Tone;
  isSelected?: boolean;
}

/** Uses the light theme's tones in both themes, because only those contrast with a white icon. */
export function MapPin({ icon, tone, isSelected = false }: MapPinProps) {
  const width = isSelected ? 48 : 38;
  return (
    <Teardrop width={width} color={lightTheme.tones[tone].text}>
      <Icon name={icon} size={width / 2} color={MEDIA_COLORS.foreground} />
    </Teardrop>
  );
}

export function ClusterPin({ count }: { count: number }) {
  const label = useFormatter().formatNumber(count);
  const isLong = label.length > 3;
  return (
    <Teardrop width={Math.max(42, 16 + label.length * 6)} color={MEDIA_COLORS.cluster}>
      <Text allowFontScaling={false} style={[styles.count, isLong && TYPOGRAPHY.captionStrong]}>
        {label}
      </Text>
    </Teardrop>
  );
}

const styles = StyleSheet.create({
  head: { position: "absolute", alignItems: "center", justifyContent: "center" },
  count: { ...TYPOGRAPHY.labelStrong, color: MEDIA_COLORS.foreground },
});
