import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";

interface KeyValueLineProps {
  label: string;
  value: string;
  /** The result line of a calculation: larger, under a rule. */
  isTotal?: boolean;
}

export function KeyValueLine({ label, value, isTotal = false }: KeyValueLineProps) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.line, isTotal && styles.total]}>
      <Text variant={isTotal ? "bodyStrong" : "label"} style={styles.label}>
        {label}
      </Text>
      <Text variant={isTotal ? "bodyStrong" : "labelStrong"} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    paddingVertical: 2,
  },
  total: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
  label: { maxWidth: "100%" },
  value: { flexGrow: 1, maxWidth: "100%", textAlign: "right" },
}));
