import type { PropsWithChildren } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING, type Tone } from "@/constants/theme";

interface StatisticCardProps extends PropsWithChildren {
  /** A line above the figure. */
  overline?: string;
  /** The formatted figure. */
  value: string;
  /** Beside the figure, or under it when space is short. */
  label: string;
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A longer figure does not fit a 320 dp screen at the largest text size. */
const MAX_DISPLAY_VALUE_LENGTH = 9;

/** A large figure over `children`, usually a stacked bar or a chart. */
export function StatisticCard({
  overline,
  value,
  label,
  tone,
  onPress,
  style,
  children,
}: StatisticCardProps) {
  const card = (
    <Card style={onPress ? styles.fill : style}>
      {overline !== undefined && (
        <Text variant="caption" color="textMuted">
          {overline}
        </Text>
      )}
      <View style={styles.figure}>
        <Text
          variant={value.length > MAX_DISPLAY_VALUE_LENGTH ? "title" : "display"}
          tone={tone}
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
  if (!onPress) return card;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  text: { maxWidth: "100%" },
});
