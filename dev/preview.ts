import { startApp } from "@/app/start-app";
import { webSockets } from "@/platform/sockets";
import { getAppServices } from "@/services/app-services";
import { cameraPermission } from "@/services/photo-capture";

import { createPreviewControls } from "./preview-controls";
import { DatePicker } from "./stand-ins/browser/DatePicker";
import { installGeolocation } from "./stand-ins/browser/geolocation";
import { loadSurveyedRoads } from "./stand-ins/browser/map/geography";
import { MapView } from "./stand-ins/browser/map/MapView";
import { createNetwork } from "./stand-ins/browser/network";
import { createSecureStore, createTextFiles, loadPhotoFiles } from "./stand-ins/browser/storage";
import { createRecordingAdapters } from "./stand-ins/recording-adapters";

const DEFAULT_API_URL = `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;

/** Query parameters: `api` (an origin), `camera` ("blocked") and `location` (see `setLocation`). */
async function startPreview(parameters: URLSearchParams): Promise<void> {
  installGeolocation();
  const [photoFiles] = await Promise.all([loadPhotoFiles(), loadSurveyedRoads()]);
  const standIns = createRecordingAdapters();
  if (parameters.get("camera") === "blocked") standIns.scanner.permission.setState("blocked");
  // A phone has one camera permission, but expo-image-picker's web build always grants its own.
  Object.assign(cameraPermission, standIns.scanner.permission);
  const adapters = {
    ...standIns,
    MapView,
    DatePicker,
    photoFiles,
    sockets: webSockets,
    textFiles: createTextFiles(),
    secureStore: createSecureStore(),
    network: createNetwork(parameters.get("api") ?? DEFAULT_API_URL),
    // A crash that the error boundary catches must still fail an end-to-end test.
    crashReporter: { ...standIns.crashReporter, recordError: (error: Error) => reportError(error) },
  };

  window.nojorPreview = createPreviewControls(getAppServices(adapters), standIns);
  startApp(adapters);
}

void startPreview(new URLSearchParams(location.search));
