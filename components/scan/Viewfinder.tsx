import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { lightTheme, MEDIA_COLORS, RADII, SPACING } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import { useStrings } from "@/hooks/use-strings";
import type { ScannerViewProps } from "@/platform/scanner";

const CORNERS_PATH =
  "M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76";

export function Viewfinder(props: Pick<ScannerViewProps, "isActive" | "onScan" | "onError">) {
  const { scan } = useStrings();
  const { scanner } = useAdapters();
  const [isTorchOn, setIsTorchOn] = useState(false);
  if (isTorchOn && !props.isActive) setIsTorchOn(false);

  return (
    <View style={styles.frame}>
      <scanner.View {...props} isTorchOn={isTorchOn} style={StyleSheet.absoluteFill} />
      <View style={styles.target}>
        <View style={styles.corners}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={lightTheme.colors.brand}
              strokeWidth={2.4}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      <View style={styles.controls}>
        <View style={styles.hint}>
          <Text variant="labelStrong" style={styles.hintText}>
            {scan.hint}
          </Text>
        </View>
        <IconButton
          variant="floating"
          icon={isTorchOn ? "flashlight-off" : "flashlight"}
          label={isTorchOn ? scan.torchOff : scan.torchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    overflow: "hidden",
    borderRadius: RADII.header,
    backgroundColor: MEDIA_COLORS.backdrop,
  },
  target: { flexGrow: 1, minHeight: 130, alignItems: "center" },
  corners: { flexGrow: 1, width: "72%" },
  controls: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  hint: {
    flex: 1,
    padding: SPACING.md,
    borderRadius: RADII.header,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  hintText: { textAlign: "center", color: MEDIA_COLORS.foreground },
});
