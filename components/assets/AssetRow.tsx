import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { StatusChip } from "@/components/ui/StatusChip";
import { ASSET_ICONS } from "@/constants/assets";
import { STATUS_TONES } from "@/constants/statuses";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";
import { joinMetadata } from "@/utils/text";

interface AssetRowProps extends Pick<ComponentProps<typeof Row>, "onPress"> {
  asset: Schemas["AssetMatch"];
}

export function AssetRow({ asset, onPress }: AssetRowProps) {
  const { assetSearch, assetTypes } = useStrings();
  const tone = STATUS_TONES[asset.condition];
  return (
    <Row
      title={asset.name}
      subtitle={joinMetadata(assetTypes[asset.type], asset.siteName)}
      stripeTone={tone}
      leading={<IconTile icon={ASSET_ICONS[asset.type]} tone={tone} />}
      footer={<StatusChip status={asset.condition} />}
      footerText={asset.qrCode}
      onPress={onPress}
    >
      {asset.matchedComponentName && (
        <View style={styles.match}>
          <Chip
            icon="wrench"
            tone="blue"
            label={assetSearch.formatMatchedComponent(asset.matchedComponentName)}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ match: { alignItems: "flex-start" } });
