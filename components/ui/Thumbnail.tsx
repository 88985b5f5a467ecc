import { Image, type ImageSource } from "expo-image";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import type { IconName } from "@/constants/icons";
import { RADII } from "@/constants/theme";

interface ThumbnailProps {
  source?: string | ImageSource | null;
  /** Shown while the photo loads, and when it is missing or unreachable. */
  fallbackIcon?: IconName;
  size?: number;
}

export function Thumbnail({ source, fallbackIcon = "image-outline", size = 72 }: ThumbnailProps) {
  return (
    <View aria-hidden style={styles.frame}>
      <IconTile icon={fallbackIcon} size={size} />
      {source ? (
        <Image
          source={source}
          recyclingKey={typeof source === "string" ? source : source.uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "flex-start", overflow: "hidden", borderRadius: RADII.control },
});
