import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import type { IconName } from "@/constants/icons";
import { RADII } from "@/constants/theme";
import { toImageSource, type PhotoSource } from "@/utils/photo-source";

interface ThumbnailProps {
  source?: PhotoSource | null;
  /** Shown while the photo loads, and when it is missing or unreachable. */
  fallbackIcon?: IconName;
  size?: number;
}

export function Thumbnail({ source, fallbackIcon = "image-outline", size = 72 }: ThumbnailProps) {
  const imageSource = source ? toImageSource(source) : null;
  return (
    <View aria-hidden style={styles.frame}>
      <IconTile icon={fallbackIcon} size={size} />
      {imageSource ? (
        <Image
          source={imageSource}
          recyclingKey={imageSource.cacheKey ?? imageSource.uri}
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
