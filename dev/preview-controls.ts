import { navigationRef } from "@/app/navigation/navigation-ref";
import type { AppServices } from "@/services/app-services";
import { updatePreferences } from "@/stores/preferences";

import { openScreen } from "./open-screen";
import { setLocation } from "./stand-ins/browser/geolocation";
import { setOnline } from "./stand-ins/browser/network";
import type { createRecordingAdapters } from "./stand-ins/recording-adapters";

/** What tests and phone.html use to drive the preview, as `window.nojorPreview`. */
export function createPreviewControls(
  services: AppServices,
  standIns: ReturnType<typeof createRecordingAdapters>,
) {
  return {
    ...standIns,
    services,
    isReady: () => navigationRef.isReady(),
    openScreen,
    setLocation,
    setOnline,
    updatePreferences,
  };
}

export type PreviewControls = ReturnType<typeof createPreviewControls>;

declare global {
  interface Window {
    nojorPreview?: PreviewControls;
  }
}
