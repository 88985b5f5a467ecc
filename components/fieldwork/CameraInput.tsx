import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { LocatingNotice, PermissionNotice } from "@/components/fieldwork/notices";
import { StampedPhoto } from "@/components/fieldwork/StampedPhoto";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import type { StampedCapture } from "@/hooks/use-stamped-capture";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { useCurrentUser } from "@/stores/session";
import type { LocalPhoto } from "@/utils/capture-stamps";
import { translateErrorCode } from "@/utils/error-message";

const TILE_ICON_SIZE = 56;

interface CameraInputProps {
  camera: StampedCapture;
  photo: LocalPhoto | null;
  height: number;
  isInvalid: boolean;
  /** Shown in the empty tile, under its hint. */
  tileFooter?: ReactNode;
  onRemove?: () => void;
}

/** A tile that opens the camera, and then the stamped photo with a button to retake it. */
export function CameraInput({
  camera,
  photo,
  height,
  isInvalid,
  tileFooter,
  onRemove,
}: CameraInputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const strings = useStrings();
  const { submissions } = strings;
  const { photoFiles } = useAdapters();
  const submitterName = useCurrentUser()?.name;

  const tile = (
    <Touchable
      aria-busy={camera.isCapturing}
      onPress={camera.takePhoto}
      style={[styles.tile, { minHeight: height }, isInvalid && styles.invalidTile]}
    >
      {camera.isCapturing ? (
        <ActivityIndicator aria-hidden color={colors.brandText} style={styles.spinner} />
      ) : (
        <IconTile icon="camera" tone="brand" size={TILE_ICON_SIZE} />
      )}
      <Text variant="bodyStrong">{submissions.takePhoto}</Text>
      <Text variant="caption" color="textMuted" style={styles.hint}>
        {submissions.cameraOnly}
      </Text>
      {tileFooter}
    </Touchable>
  );

  return (
    <>
      {photo ? (
        <View>
          <StampedPhoto
            source={photoFiles.getUri(photo.path)}
            stamp={photo}
            submitterName={submitterName}
            height={height}
          />
          <View style={styles.actions}>
            {onRemove && (
              <IconButton
                variant="floating"
                icon="delete-outline"
                label={submissions.removePhoto}
                isDisabled={camera.isStamping}
                onPress={onRemove}
              />
            )}
            <IconButton
              variant="floating"
              icon="camera-retake"
              label={submissions.retakePhoto}
              onPress={camera.takePhoto}
            />
          </View>
        </View>
      ) : (
        !camera.isCameraDenied && tile
      )}
      {camera.isCameraDenied && <PermissionNotice permission="camera" />}
      {camera.isStamping && <LocatingNotice />}
      {camera.errorCode && (
        <Notice
          tone="red"
          icon="alert-circle"
          title={translateErrorCode(camera.errorCode, strings)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  invalidTile: { borderWidth: 2, borderColor: tones.red.text },
  spinner: { height: TILE_ICON_SIZE },
  hint: { textAlign: "center" },
  actions: {
    position: "absolute",
    top: SPACING.sm,
    right: SPACING.sm,
    flexDirection: "row",
    gap: SPACING.sm,
  },
}));
