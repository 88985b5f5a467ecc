import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { MEDIA_COLORS, SPACING } from "@/constants/theme";

/** Capture details, for a photo's `overlay`. */
export function PhotoStamp({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.stamp}>
      <Text variant="captionStrong" style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  text: { color: MEDIA_COLORS.foreground },
});
