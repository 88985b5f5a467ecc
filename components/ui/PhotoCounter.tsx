import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { MEDIA_COLORS, RADII, SPACING } from "@/constants/theme";
import { useStrings } from "@/hooks/use-strings";

export function PhotoCounter({ index, total }: { index: number; total: number }) {
  const { common } = useStrings();
  if (total < 2) return null;
  return (
    <View style={styles.counter}>
      <Text variant="captionStrong" style={styles.text}>
        {common.formatPosition(index + 1, total)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  text: { color: MEDIA_COLORS.foreground },
});
