import { StyleSheet, View } from "react-native";

import { useBarStyles } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

interface StackedBarProps {
  /** Each `label` is a legend entry and includes the formatted value: "Paid ৳36,00,000". */
  segments: { label: string; value: number; tone: Tone }[];
  /** The value of the full bar; defaults to the sum of the segments. */
  total?: number;
  /** False when rows under the bar already name the segments. */
  hasLegend?: boolean;
}

export function StackedBar({ segments, total, hasLegend = true }: StackedBarProps) {
  const barStyles = useBarStyles();
  const { tones } = useTheme();
  const sum = segments.reduce((subtotal, { value }) => subtotal + value, 0);
  const fullValue = Math.max(sum, total ?? 0);
  return (
    <View style={styles.container}>
      <View style={barStyles.track}>
        {segments
          .filter(({ value }) => value > 0)
          .map(({ label, value, tone }) => (
            <View
              key={label}
              style={[
                barStyles.fill,
                { width: `${(value / fullValue) * 100}%`, backgroundColor: tones[tone].text },
              ]}
            />
          ))}
      </View>
      {hasLegend && (
        <View style={styles.legend}>
          {segments.map(({ label, tone }) => (
            <View key={label} style={styles.legendEntry}>
              <View style={[styles.dot, { backgroundColor: tones[tone].text }]} />
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: SPACING.xs },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
});
