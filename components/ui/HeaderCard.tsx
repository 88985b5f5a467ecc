import type { ReactNode } from "react";
import { View } from "react-native";

import { BackButton } from "@/components/ui/BackButton";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { RADII, SPACING } from "@/constants/theme";
import { useIsTabScreen } from "@/hooks/use-bottom-inset";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

interface HeaderCardProps {
  title: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  variant?: "tinted" | "brand";
  actions?: ReactNode;
}

/** The heading of a tab screen. It gains a back button when that screen is opened on the stack. */
export function HeaderCard({
  title,
  subtitle,
  subtitleIcon,
  variant = "tinted",
  actions,
}: HeaderCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isTabScreen = useIsTabScreen();
  const isBrand = variant === "brand";
  const subtitleColor = isBrand ? "onBrand" : "textMuted";
  return (
    <View style={[styles.card, isBrand && styles.brand, !isTabScreen && styles.withBackButton]}>
      {!isTabScreen && <BackButton variant={isBrand ? "onBrand" : "tinted"} />}
      <View style={styles.titles}>
        <Text role="heading" variant="title" color={isBrand ? "onBrand" : "text"}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <View style={styles.subtitleLine}>
            {subtitleIcon && <Icon name={subtitleIcon} size={14} color={colors[subtitleColor]} />}
            <Text variant="label" color={subtitleColor} style={styles.subtitle}>
              {subtitle}
            </Text>
          </View>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.header,
    backgroundColor: colors.brandTint,
  },
  brand: { backgroundColor: colors.brand },
  withBackButton: { paddingLeft: SPACING.md },
  titles: { flexGrow: 1, flexBasis: 110 },
  subtitleLine: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  subtitle: { flexShrink: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
}));
