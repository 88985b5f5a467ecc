import { useEffect, useEffectEvent } from "react";

import { CameraInput } from "@/components/fieldwork/CameraInput";
import type { QuestionProps } from "@/components/fieldwork/survey/question-props";
import { Field } from "@/components/ui/Field";
import { useStampedCapture } from "@/hooks/use-stamped-capture";
import { isPhotoAnswer } from "@/utils/survey-form";

const PHOTO_HEIGHT = 180;

interface PhotoQuestionProps extends QuestionProps {
  captureTarget: string;
  saveDraft: () => Promise<void>;
}

export function PhotoQuestion({
  labels,
  value,
  onChange,
  captureTarget,
  saveDraft,
  onLocatingChange,
}: PhotoQuestionProps) {
  const camera = useStampedCapture({ target: captureTarget, saveDraft, onChange });
  const reportLocating = useEffectEvent(onLocatingChange);
  const isPhotoPending = camera.isCapturing || camera.isStamping;
  useEffect(() => reportLocating(isPhotoPending), [isPhotoPending]);

  return (
    <Field {...labels}>
      <CameraInput
        camera={camera}
        photo={isPhotoAnswer(value) ? value : null}
        height={PHOTO_HEIGHT}
        isInvalid={Boolean(labels.error)}
        onRemove={() => onChange(null)}
      />
    </Field>
  );
}
