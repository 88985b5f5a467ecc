import { View } from "react-native";

import { RADII, type Tone } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

interface ProgressBarProps {
  /** In 0..100. */
  percent: number;
  /** Names the bar for screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ percent, label, tone }: ProgressBarProps) {
  const styles = useBarStyles();
  const { colors, tones } = useTheme();
  const clampedPercent = Math.min(100, Math.max(0, percent));
  const backgroundColor = tone ? tones[tone].text : colors.brand;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedPercent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${clampedPercent}%`, backgroundColor }]} />
    </View>
  );
}

export const useBarStyles = createThemedStyles(({ tones }) => ({
  track: {
    height: 8,
    flexDirection: "row",
    gap: 2,
    overflow: "hidden",
    borderRadius: RADII.full,
    backgroundColor: tones.grey.fill,
  },
  fill: { flexShrink: 1, borderRadius: RADII.full },
}));
