import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { ASSET_ICONS } from "@/constants/assets";
import { STATUS_TONES } from "@/constants/statuses";
import { RADII, SPACING } from "@/constants/theme";
import type { Asset } from "@/hooks/queries/assets";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles } from "@/hooks/use-theme";
import { joinMetadata } from "@/utils/text";

export function AssetHeader({ asset }: { asset: Asset }) {
  const styles = useStyles();
  const strings = useStrings();
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={ASSET_ICONS[asset.type]} tone="brand" size={56} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {asset.name}
          </Text>
          <Text variant="label" color="textMuted">
            {joinMetadata(strings.assetTypes[asset.type], asset.siteName)}
          </Text>
        </View>
      </View>
      <View style={styles.chips}>
        <Chip
          label={strings.asset.formatCondition(strings.statuses[asset.condition])}
          tone={STATUS_TONES[asset.condition]}
        />
        <Chip label={asset.qrCode} icon="qrcode" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.header,
    backgroundColor: colors.brandTint,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
}));
