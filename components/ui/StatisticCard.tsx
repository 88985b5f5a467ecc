import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";

interface StatisticCardProps extends PropsWithChildren {
  /** The formatted figure. */
  value: string;
  /** Beside the figure, or under it when space is short. */
  label: string;
}

/** A longer figure does not fit a 320 dp screen at the largest text size. */
const MAX_DISPLAY_VALUE_LENGTH = 9;

/** A large figure over `children`, usually a stacked bar or a chart. */
export function StatisticCard({ value, label, children }: StatisticCardProps) {
  return (
    <Card>
      <View style={styles.figure}>
        <Text
          variant={value.length > MAX_DISPLAY_VALUE_LENGTH ? "title" : "display"}
          style={styles.text}
        >
          {value}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.text}>
          {label}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  text: { maxWidth: "100%" },
});
