import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useServices } from "@/context/AppProvider";
import {
  cameraPermission,
  PhotoError,
  type CapturedPhoto,
  type PhotoErrorCode,
  type PickerSource,
} from "@/services/photo-capture";

import { usePermission } from "./use-permission";

interface PhotoCaptureOptions {
  /** Identifies the photo field across restarts, such as `draft.id` or `${draft.id}/${fieldKey}`. */
  target: string;
  /** Saves the form's draft, since Android can kill the app while the camera is open. */
  saveDraft: () => Promise<void>;
  /** Receives at least one durable photo. Also called on mount with recovered photos. */
  onCapture: (photos: CapturedPhoto[]) => void;
}

export function usePhotoCapture({ target, saveDraft, onCapture }: PhotoCaptureOptions) {
  const { photoCapture, reportError } = useServices();
  const { name, params } = useRoute();
  const permission = usePermission(cameraPermission);
  // Android also reports "denied" once an "Only this time" grant has expired, so that state is a
  // refusal only after this form has asked.
  const [hasRequested, setHasRequested] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isRecovering, setIsRecovering] = useState(false);
  const [errorCode, setErrorCode] = useState<PhotoErrorCode | null>(null);
  // State alone would let a double tap open two pickers before the next render.
  const isPickerOpen = useRef(false);

  function handlePhotos(photos: CapturedPhoto[]) {
    if (photos.length > 0) onCapture(photos);
  }

  const handleRecoveredPhotos = useEffectEvent(handlePhotos);
  useEffect(() => {
    void photoCapture
      .recover(target, () => setIsRecovering(true))
      .then((photos) => handleRecoveredPhotos(photos), reportError)
      .finally(() => setIsRecovering(false));
  }, [photoCapture, target, reportError]);

  async function requestCamera(): Promise<boolean> {
    const state = await permission.request();
    setHasRequested(true);
    return state === "granted";
  }

  /** Asks for the camera permission when needed. Never rejects: a failure sets `errorCode`. */
  async function capture(source: PickerSource, limit = 1) {
    if (isPickerOpen.current) return;
    isPickerOpen.current = true;
    setIsCapturing(true);
    setErrorCode(null);
    try {
      if (source === "camera" && !(await requestCamera())) return;
      await saveDraft();
      handlePhotos(await photoCapture.capture({ target, route: { name, params } }, source, limit));
    } catch (error) {
      setErrorCode(error instanceof PhotoError ? error.code : "storage_full");
    } finally {
      isPickerOpen.current = false;
      setIsCapturing(false);
    }
  }

  return {
    capture,
    /** True until the photo is stored. A form that is submitted meanwhile would lose it. */
    isCapturing: isCapturing || isRecovering,
    errorCode,
    isCameraDenied:
      permission.state === "blocked" || (permission.state === "denied" && hasRequested),
  };
}
