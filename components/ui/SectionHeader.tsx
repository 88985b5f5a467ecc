import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";
import { createThemedStyles } from "@/hooks/use-theme";

export interface SectionHeaderProps {
  title: string;
  /** A count or a short hint, shown at the end of the line. */
  detail?: string | number;
}

export function SectionHeader({ title, detail }: SectionHeaderProps) {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  return (
    <View style={styles.header}>
      <View style={styles.titleGroup}>
        <View style={styles.bar} />
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.detail}>
          {typeof detail === "number" ? formatNumber(detail) : detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  titleGroup: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, maxWidth: "100%" },
  bar: { width: 3, height: 18, borderRadius: RADII.full, backgroundColor: colors.brand },
  title: { flexShrink: 1 },
  detail: { fontWeight: "600" },
}));
