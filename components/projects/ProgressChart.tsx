import { subDays } from "date-fns/subDays";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Line, Path } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import type { ProjectTotals } from "@/types/billing";
import { buildStepChart } from "@/utils/step-chart";

export const CHART_HEIGHT = 72;
const STROKE_WIDTH = 2;

export function ProgressChart({ points }: { points: ProjectTotals["progress"] }) {
  const { projects } = useStrings();
  const { colors } = useTheme();
  const { formatDate, formatPercent } = useFormatter();
  const [width, setWidth] = useState(0);
  const [endDate] = useState(() => new Date());
  const { linePath, areaPath, maxPct, dayCount } = buildStepChart(points, {
    width,
    height: CHART_HEIGHT,
    endDate,
  });
  const axisLabels = new Set(
    [1, 0.5, 0].map((share) => formatDate(subDays(endDate, Math.round((dayCount - 1) * share)))),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={projects.formatChartLabel(
        formatDate(subDays(endDate, dayCount - 1)),
        formatPercent(points.at(-1)?.progressPct ?? 0),
      )}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT + STROKE_WIDTH}>
        <G transform={`translate(0 ${STROKE_WIDTH / 2})`}>
          <Line x2={width} stroke={colors.border} strokeDasharray="4 4" />
          <Path d={areaPath} fill={colors.brand} fillOpacity={0.28} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.brandText}
            strokeWidth={STROKE_WIDTH}
            strokeLinejoin="round"
          />
        </G>
      </Svg>
      <Text variant="caption" color="textMuted" style={styles.scaleLabel}>
        {formatPercent(maxPct)}
      </Text>
      <View style={styles.axis}>
        {[...axisLabels].map((label) => (
          <Text key={label} variant="caption" color="textMuted">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  scaleLabel: { position: "absolute", top: 2, left: 0 },
  axis: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
