import { ActivityIndicator, View } from "react-native";

import { RemovablePhoto } from "@/components/reports/form/RemovablePhoto";
import type { Action } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_REPORT_PHOTO_COUNT } from "@/constants/limits";
import { RADII, SPACING } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import type { usePhotoCapture } from "@/hooks/use-photo-capture";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";
import { translateErrorCode } from "@/utils/error-message";

const TILE_SIZE = 72;

interface PhotosFieldProps {
  photoCapture: ReturnType<typeof usePhotoCapture>;
  value: string[];
  onChange: (photoPaths: string[]) => void;
  error?: string;
}

function SourceTile({ label, icon, onPress }: Required<Action>) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.sourceTile}>
      <Icon name={icon} size={22} color={colors.textMuted} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Touchable>
  );
}

export function PhotosField({ photoCapture, value, onChange, error }: PhotosFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const strings = useStrings();
  const { common, newReport, states } = strings;
  const { photoFiles, system } = useAdapters();
  const remainingCount = MAX_REPORT_PHOTO_COUNT - value.length;
  const { capture, isCapturing, errorCode, isCameraDenied } = photoCapture;

  return (
    <Field
      label={newReport.photos}
      hint={common.formatPosition(value.length, MAX_REPORT_PHOTO_COUNT)}
      error={errorCode ? translateErrorCode(errorCode, strings) : error}
    >
      <View style={styles.tiles}>
        {value.map((path, index) => (
          <RemovablePhoto
            key={path}
            uri={photoFiles.getUri(path)}
            index={index}
            size={TILE_SIZE}
            isDisabled={isCapturing}
            onRemove={() => onChange(value.filter((otherPath) => otherPath !== path))}
          />
        ))}
        {isCapturing && (
          <View style={styles.sourceTile}>
            <ActivityIndicator aria-label={common.loading} color={colors.brandText} />
          </View>
        )}
        {!isCapturing && remainingCount > 0 && (
          <>
            <SourceTile
              label={newReport.camera}
              icon="camera"
              onPress={() => void capture("camera")}
            />
            <SourceTile
              label={newReport.gallery}
              icon="image-multiple"
              onPress={() => void capture("gallery", remainingCount)}
            />
          </>
        )}
      </View>
      {isCameraDenied && remainingCount > 0 && (
        <Notice
          tone="amber"
          icon="camera-off"
          title={newReport.cameraDeniedTitle}
          message={newReport.cameraDeniedMessage}
          action={{ label: states.openSettings, onPress: () => void system.openSettings() }}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  sourceTile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.inputBorder,
  },
}));
