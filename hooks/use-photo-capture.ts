import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useServices } from "@/context/AppProvider";
import {
  cameraPermission,
  PhotoError,
  type CapturedPhoto,
  type PhotoErrorCode,
  type PhotoSource,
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
  const permission = usePermission(cameraPermission);
  const [isCapturing, setIsCapturing] = useState(false);
  const [errorCode, setErrorCode] = useState<PhotoErrorCode | null>(null);
  // State alone would let a double tap open two pickers before the next render.
  const isPickerOpen = useRef(false);

  function handlePhotos(photos: CapturedPhoto[]) {
    if (photos.length > 0) onCapture(photos);
  }

  const handleRecoveredPhotos = useEffectEvent(handlePhotos);
  useEffect(() => {
    photoCapture.recover(target).then((photos) => handleRecoveredPhotos(photos), reportError);
  }, [photoCapture, target, reportError]);

  /** Asks for the camera permission when needed. Never rejects: a failure sets `errorCode`. */
  async function capture(source: PhotoSource, limit = 1) {
    if (isPickerOpen.current) return;
    isPickerOpen.current = true;
    setIsCapturing(true);
    setErrorCode(null);
    try {
      if (source === "camera" && (await permission.request()) !== "granted") return;
      await saveDraft();
      handlePhotos(await photoCapture.capture(target, source, limit));
    } catch (error) {
      setErrorCode(error instanceof PhotoError ? error.code : "storage_full");
    } finally {
      isPickerOpen.current = false;
      setIsCapturing(false);
    }
  }

  return {
    capture,
    isCapturing,
    errorCode,
    cameraPermission: permission.state,
    isCameraDenied: permission.state === "denied" || permission.state === "blocked",
  };
}
