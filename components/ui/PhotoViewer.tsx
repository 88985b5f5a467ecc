import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { PhotoCounter } from "@/components/ui/PhotoCounter";
import { ZoomableImage } from "@/components/ui/ZoomableImage";
import { MEDIA_COLORS, SPACING } from "@/constants/theme";
import { useOnScreenBlur } from "@/hooks/use-on-screen-blur";
import { useStrings } from "@/hooks/use-strings";
import { toImageSource, type PhotoSource } from "@/utils/photo-source";

export interface Photo {
  source: PhotoSource;
  /** A thumbnail to show while `source` loads. */
  placeholder?: PhotoSource;
  /** Drawn along the bottom edge in the pager and the viewer, such as a `PhotoStamp`. */
  overlay?: ReactNode;
}

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex?: number;
  onClose: () => void;
}

/** Mount it to open it. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }: PhotoViewerProps) {
  const { common } = useStrings();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  useOnScreenBlur(onClose);

  function moveIndex(step: number) {
    setIndex((index + step + photos.length) % photos.length);
  }

  return (
    <Modal
      animationType={isMotionReduced ? "none" : "fade"}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window on Android, with its own gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <StatusBar style="light" />
        <ZoomableImage
          key={index}
          source={photo && toImageSource(photo.source)}
          placeholder={photo?.placeholder && toImageSource(photo.placeholder)}
          accessibilityLabel={common.formatPhotoLabel(index + 1, photos.length)}
          onSwipe={moveIndex}
        />
        <View style={[styles.closeButton, { top: insets.top + SPACING.sm }]}>
          <IconButton variant="floating" icon="close" label={common.close} onPress={onClose} />
        </View>
        <View style={[styles.bottomBar, { bottom: insets.bottom }]}>
          {photo?.overlay}
          {photos.length > 1 && (
            <View style={styles.pageControls}>
              <IconButton
                variant="floating"
                icon="chevron-left"
                label={common.previousPhoto}
                onPress={() => moveIndex(-1)}
              />
              <PhotoCounter index={index} total={photos.length} />
              <IconButton
                variant="floating"
                icon="chevron-right"
                label={common.nextPhoto}
                onPress={() => moveIndex(1)}
              />
            </View>
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: MEDIA_COLORS.backdrop },
  closeButton: { position: "absolute", left: SPACING.lg },
  bottomBar: { position: "absolute", left: 0, right: 0 },
  pageControls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: SPACING.lg,
  },
});
