import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CameraInput } from "@/components/fieldwork/CameraInput";
import { DistanceChip } from "@/components/fieldwork/DistanceChip";
import { LocationCheck } from "@/components/fieldwork/LocationCheck";
import { ReviewFlagChips } from "@/components/fieldwork/SubmissionRows";
import { Notice } from "@/components/ui/Notice";
import { LOW_ACCURACY_THRESHOLD_M } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import type { StampedCapture } from "@/hooks/use-stamped-capture";
import { useStrings } from "@/hooks/use-strings";
import type { WorkSubject } from "@/types/fieldwork";
import type { Fix, LocalPhoto } from "@/utils/capture-stamps";

const MAX_PHOTO_HEIGHT = 230;
/** Leaves the progress figure above the footer on a small phone, so that it is not overlooked. */
const PHOTO_TO_WINDOW_RATIO = 0.275;

interface PhotoFieldProps {
  camera: StampedCapture;
  photo: LocalPhoto | null;
  target: WorkSubject["target"];
  /** Where the phone is now, which warns about a flag before the photo is taken. */
  currentFix: Fix | null;
  error?: string;
}

export function PhotoField({ camera, photo, target, currentFix, error }: PhotoFieldProps) {
  const { fieldUpdate } = useStrings();
  const height = Math.min(MAX_PHOTO_HEIGHT, useWindowDimensions().height * PHOTO_TO_WINDOW_RATIO);
  const hasLowAccuracy = (currentFix?.accuracyM ?? 0) > LOW_ACCURACY_THRESHOLD_M;
  const positionChips = currentFix && target && (
    <ReviewFlagChips flags={hasLowAccuracy ? ["low_accuracy"] : []}>
      <DistanceChip position={currentFix} target={target} offSiteTone="red" />
    </ReviewFlagChips>
  );

  function renderNotice() {
    if (!photo) return error && <Notice tone="red" icon="alert-circle" title={error} />;
    if (photo.fix) return <LocationCheck fix={photo.fix} target={target} />;
    if (camera.isStamping) return null;
    return (
      <Notice
        tone={error ? "red" : "amber"}
        icon="crosshairs-off"
        title={error ? fieldUpdate.fixRequired : fieldUpdate.noFixTitle}
        message={fieldUpdate.noFixMessage}
      />
    );
  }

  return (
    <View style={styles.field}>
      <CameraInput
        camera={camera}
        photo={photo}
        height={height}
        isInvalid={Boolean(error)}
        tileFooter={positionChips}
      />
      {renderNotice()}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.md } });
