import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { ON_BRAND_HIGHLIGHT, RADII, SPACING } from "@/constants/theme";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

export function SignInHero() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { common } = useStrings();
  if (useIsShortWindow()) return null;

  return (
    <View style={styles.hero}>
      <View style={styles.logo}>
        <Icon name="eye" size={36} color={colors.onBrand} />
      </View>
      <View style={styles.titles}>
        <Text variant="title" color="onBrand">
          {common.appName}
        </Text>
        <Text variant="label" color="onBrand">
          {common.tagline}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADII.header,
    backgroundColor: colors.brand,
  },
  logo: { padding: SPACING.md, borderRadius: RADII.full, backgroundColor: ON_BRAND_HIGHLIGHT },
  titles: { flex: 1 },
}));
