import { Camera } from "expo-camera";
import { Platform } from "react-native";

import type { PlatformAdapters } from "@/platform/adapters";
import { createPermission } from "@/platform/permission";
import { webSockets } from "@/platform/sockets";
import { nativeBackgroundTask } from "./background-task";
import { getNativeConfig } from "./config";
import { createNativeCrashReporter } from "./crash-reporter";
import { AndroidDatePicker } from "./date-picker/AndroidDatePicker";
import { IosDatePicker } from "./date-picker/IosDatePicker";
import { nativePhotoFiles, nativeTextFiles } from "./files";
import { createNativeLocalNotifications } from "./local-notifications";
import { GridMapView } from "./map/GridMapView";
import { NativeMapView } from "./map/NativeMapView";
import { NativeScannerView } from "./NativeScannerView";
import { createNativeNetwork } from "./network";
import { nativeSecureStore } from "./secure-store";
import { nativeSystemActions } from "./system-actions";

const { apiUrl, hasGoogleMapsKey } = getNativeConfig();

export const nativeAdapters: PlatformAdapters = {
  // iOS uses Apple Maps, which needs no key.
  MapView: Platform.OS === "android" && !hasGoogleMapsKey ? GridMapView : NativeMapView,
  DatePicker: Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker,
  scanner: {
    View: NativeScannerView,
    permission: createPermission(
      () => Camera.getCameraPermissionsAsync(),
      () => Camera.requestCameraPermissionsAsync(),
    ),
  },
  network: createNativeNetwork(apiUrl),
  sockets: webSockets,
  photoFiles: nativePhotoFiles,
  textFiles: nativeTextFiles,
  secureStore: nativeSecureStore,
  localNotifications: createNativeLocalNotifications(),
  crashReporter: createNativeCrashReporter(),
  backgroundTask: nativeBackgroundTask,
  system: nativeSystemActions,
};
