import { useRef, useState } from "react";

import { usePhotoCapture } from "@/hooks/use-photo-capture";
import { getFreshFix } from "@/services/location";
import type { CapturedPhoto } from "@/services/photo-capture";
import { toFix, type Fix, type LocalPhoto } from "@/utils/capture-stamps";

interface StampedCaptureOptions {
  target: string;
  saveDraft: () => Promise<void>;
  /** Called when the camera returns, and again when the GPS answers. */
  onChange: (photo: LocalPhoto) => void;
  /** The position at which the camera opened, for a photo that is recovered after a restart. */
  recoveryFix?: Fix | null;
}

/** Takes a photo with the camera, never the gallery, and stamps its time and a fresh GPS fix. */
export function useStampedCapture({
  onChange,
  recoveryFix = null,
  ...options
}: StampedCaptureOptions) {
  const [isStamping, setIsStamping] = useState(false);
  const latestPath = useRef<string | null>(null);

  async function stampPhoto({ path, capturedAt, isRecovered }: CapturedPhoto) {
    latestPath.current = path;
    onChange({ path, capturedAt, fix: isRecovered ? recoveryFix : null });
    if (isRecovered) return;
    setIsStamping(true);
    const fix = await getFreshFix();
    if (latestPath.current !== path) return;
    setIsStamping(false);
    if (fix) onChange({ path, capturedAt, fix: toFix(fix) });
  }

  const { capture, ...camera } = usePhotoCapture({
    ...options,
    onCapture: ([photo]) => photo && void stampPhoto(photo),
  });

  return { ...camera, isStamping, takePhoto: () => void capture("camera") };
}

export type StampedCapture = ReturnType<typeof useStampedCapture>;
