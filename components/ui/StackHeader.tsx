import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BackButton } from "@/components/ui/BackButton";
import { Text } from "@/components/ui/Text";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";

interface StackHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function StackHeader({ title, trailing }: StackHeaderProps) {
  return (
    <View style={styles.header}>
      <BackButton />
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
