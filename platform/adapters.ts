import type { BackgroundTask } from "./background-task";
import type { CrashReporter } from "./crash-reporter";
import type { DatePickerComponent } from "./date-picker";
import type { LocalNotifications } from "./local-notifications";
import type { MapViewComponent } from "./map-view";
import type { Network } from "./network";
import type { PhotoFiles } from "./photo-files";
import type { PushService } from "./push-service";
import type { Scanner } from "./scanner";
import type { SecureStore } from "./secure-store";
import type { Sockets } from "./sockets";
import type { SystemActions } from "./system-actions";
import type { TextFiles } from "./text-files";

/** Everything that needs native code. An entry point builds one and passes it to `App`. */
export interface PlatformAdapters {
  MapView: MapViewComponent;
  DatePicker: DatePickerComponent;
  scanner: Scanner;
  network: Network;
  sockets: Sockets;
  photoFiles: PhotoFiles;
  textFiles: TextFiles;
  secureStore: SecureStore;
  localNotifications: LocalNotifications;
  crashReporter: CrashReporter;
  backgroundTask: BackgroundTask;
  system: SystemActions;
  /** Extends or replaces the built-in push service. */
  wrapPushService?: (service: PushService) => PushService;
}
