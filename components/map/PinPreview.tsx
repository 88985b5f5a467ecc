import { View } from "react-native";

import { PinPreviewRow } from "@/components/map/PinPreviewRow";
import { IconButton } from "@/components/ui/IconButton";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/theme";
import type { PinSelection } from "@/hooks/use-pin-selection";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles } from "@/hooks/use-theme";
import type { Coordinates } from "@/platform/map-view";

interface PinPreviewProps {
  selection: PinSelection;
  origin: Coordinates | null;
}

/** The selected pin's card. Pins that share a location are stepped through one at a time. */
export function PinPreview({ selection, origin }: PinPreviewProps) {
  const { pin, index, pinCount, moveBy } = selection;
  const styles = useStyles();
  const { common, map } = useStrings();
  if (!pin) return null;
  return (
    <View style={styles.card}>
      <RowGroup>
        {pinCount > 1 && (
          <View style={styles.pager}>
            <IconButton
              variant="plain"
              icon="chevron-left"
              label={map.previous}
              onPress={() => moveBy(-1)}
            />
            <Text aria-live="polite" variant="labelStrong" style={styles.position}>
              {map.formatAtLocation(common.formatPosition(index + 1, pinCount))}
            </Text>
            <IconButton
              variant="plain"
              icon="chevron-right"
              label={map.next}
              onPress={() => moveBy(1)}
            />
          </View>
        )}
        <PinPreviewRow pin={pin} origin={origin} />
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  card: { borderRadius: RADII.card, boxShadow: shadows.floating },
  pager: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.xs },
  position: { flex: 1, textAlign: "center" },
}));
