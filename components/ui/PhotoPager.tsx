import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { PhotoCounter } from "@/components/ui/PhotoCounter";
import { PhotoViewer, type Photo } from "@/components/ui/PhotoViewer";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { toImageSource } from "@/utils/photo-source";

interface PhotoPagerProps {
  photos: Photo[];
  /** Replaces the photo's overlay outside the full-screen viewer, where space is short. */
  inlineOverlay?: ReactNode;
  height?: number;
  /** Height of the bottom edge that other content overlaps. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

/** One or more photos to swipe through. A tap opens the full-screen viewer. */
export function PhotoPager({
  photos,
  inlineOverlay,
  height = 220,
  bottomInset = 0,
  style,
}: PhotoPagerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { common } = useStrings();
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <View
      style={[styles.frame, { height }, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.fallback}>
        <Icon
          name={photos.length > 0 ? "image-outline" : "eye-off-outline"}
          size={40}
          color={colors.textMuted}
        />
      </View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / Math.max(1, width)))
        }
      >
        {photos.map(({ source, placeholder }, index) => (
          <Touchable
            key={index}
            aria-label={common.formatPhotoLabel(index + 1, photos.length)}
            onPress={() => setViewerIndex(index)}
            style={{ width, height }}
          >
            <Image
              source={toImageSource(source)}
              placeholder={placeholder && toImageSource(placeholder)}
              placeholderContentFit="cover"
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          </Touchable>
        ))}
      </ScrollView>
      <View style={[styles.overlay, { bottom: bottomInset }]}>
        <View style={styles.counter}>
          <PhotoCounter index={pageIndex} total={photos.length} />
        </View>
        {inlineOverlay ?? photos[pageIndex]?.overlay}
      </View>
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  frame: { overflow: "hidden", borderRadius: RADII.card, backgroundColor: tones.grey.fill },
  fallback: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  overlay: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  counter: { alignSelf: "flex-end", margin: SPACING.md },
}));
