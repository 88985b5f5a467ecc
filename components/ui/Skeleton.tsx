import type { PropsWithChildren } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { Card } from "@/components/ui/Card";
import { RowGroup } from "@/components/ui/RowGroup";
import { RADII, SPACING } from "@/constants/theme";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
}

export function Skeleton({ width = "100%", height }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: RADII.control, backgroundColor: colors.highlight }}
    />
  );
}

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

/** Pulses its `Skeleton` blocks together, and is one "Loading" element for screen readers. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { common } = useStrings();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={common.loading}
      style={[styles.group, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

function TextLinesSkeleton() {
  return (
    <View style={styles.lines}>
      <Skeleton width="80%" height={14} />
      <Skeleton width="50%" height={12} />
      <Skeleton width={72} height={20} />
    </View>
  );
}

interface RowsSkeletonProps {
  rowCount?: number;
  /** 0 for rows without a thumbnail or a tile. */
  leadingSize?: number;
}

export function RowsSkeleton({ rowCount = 5, leadingSize = 72 }: RowsSkeletonProps) {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {leadingSize > 0 && <Skeleton width={leadingSize} height={leadingSize} />}
            <TextLinesSkeleton />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

/** A photo or a map, a title and two cards. */
export function DetailSkeleton({ isTitleFirst = false }: { isTitleFirst?: boolean }) {
  const title = <Skeleton width="60%" height={24} />;
  return (
    <SkeletonGroup>
      {isTitleFirst && title}
      <Skeleton height={180} />
      {!isTitleFirst && title}
      <Card>
        <TextLinesSkeleton />
      </Card>
      <Card>
        <TextLinesSkeleton />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm },
});
