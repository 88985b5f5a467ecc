import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { SectionHeader, type SectionHeaderProps } from "@/components/ui/SectionHeader";
import { SPACING } from "@/constants/theme";

export function Section({ title, detail, children }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} detail={detail} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
