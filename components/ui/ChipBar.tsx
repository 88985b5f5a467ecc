import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SCREEN_MARGIN, SPACING } from "@/constants/theme";

interface ChipBarProps extends PropsWithChildren {
  /** The parent's horizontal padding, which the chips scroll through. */
  parentPadding?: number;
}

export function ChipBar({ parentPadding = SCREEN_MARGIN, children }: ChipBarProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: parentPadding }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the invisible part of the chips' touch targets.
  bar: { flexGrow: 0, flexShrink: 0, marginVertical: -SPACING.xs },
  content: { alignItems: "center", gap: SPACING.sm },
});
