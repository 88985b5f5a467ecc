import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Icon } from "@/components/ui/Icon";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { Touchable } from "@/components/ui/Touchable";
import { MEDIA_COLORS, RADII, SPACING } from "@/constants/theme";
import { useStrings } from "@/hooks/use-strings";

interface RemovablePhotoProps {
  uri: string;
  index: number;
  size: number;
  isDisabled: boolean;
  onRemove: () => void;
}

/** A tap enlarges the photo and asks before removing it, because the camera keeps no other copy. */
export function RemovablePhoto({ uri, index, size, isDisabled, onRemove }: RemovablePhotoProps) {
  const { newReport } = useStrings();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Touchable
        aria-label={newReport.formatRemovePhoto(index + 1)}
        disabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      >
        <Thumbnail source={uri} size={size} />
        <View style={styles.badge}>
          <Icon name="close" size={16} color={MEDIA_COLORS.foreground} />
        </View>
      </Touchable>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={newReport.removePhotoTitle}
        confirmLabel={newReport.remove}
        cancelLabel={newReport.keepPhoto}
        onClose={() => setIsConfirming(false)}
        onConfirm={onRemove}
      >
        <Image source={{ uri }} contentFit="contain" accessibilityLabel="" style={styles.preview} />
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: SPACING.xs,
    right: SPACING.xs,
    padding: 2,
    borderRadius: RADII.full,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  preview: { aspectRatio: 4 / 3, borderRadius: RADII.card, backgroundColor: MEDIA_COLORS.backdrop },
});
