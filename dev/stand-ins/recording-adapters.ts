import type { BackgroundTask } from "@/platform/background-task";
import type { CrashReporter } from "@/platform/crash-reporter";
import type { LocalNotification, LocalNotifications } from "@/platform/local-notifications";
import type { SystemActions } from "@/platform/system-actions";

import { createPermissionStandIn, type PermissionStandIn } from "./permission";
import { createPushFake } from "./push";
import { createScannerStandIn } from "./scanner";

interface LocalNotificationsStandIn extends LocalNotifications {
  permission: PermissionStandIn;
  shown: LocalNotification[];
  /** A tap with no listener is the one that launches the app. */
  tap(url: string): void;
}

function createLocalNotificationsStandIn(): LocalNotificationsStandIn {
  const tapListeners = new Set<(url: string) => void>();
  const shown: LocalNotification[] = [];
  let launchUrl: string | null = null;
  return {
    permission: createPermissionStandIn("undetermined"),
    shown,
    configureChannel: async () => {},
    show: async (notification) => void shown.push(notification),
    dismissAll: async () => void shown.splice(0),
    onTap(listener) {
      tapListeners.add(listener);
      if (launchUrl) listener(launchUrl);
      launchUrl = null;
      return () => void tapListeners.delete(listener);
    },
    tap(url) {
      if (tapListeners.size === 0) launchUrl = url;
      tapListeners.forEach((listener) => listener(url));
    },
  };
}

interface SystemActionsStandIn extends SystemActions {
  openSettingsCount: number;
  openedUrls: string[];
  shared: Parameters<SystemActions["share"]>[0][];
}

function createSystemActionsStandIn(): SystemActionsStandIn {
  const standIn: SystemActionsStandIn = {
    openSettingsCount: 0,
    openedUrls: [],
    shared: [],
    openSettings: async () => void (standIn.openSettingsCount += 1),
    openUrl: async (url) => void standIn.openedUrls.push(url),
    share: async (content) => void standIn.shared.push(content),
  };
  return standIn;
}

interface CrashReporterStandIn extends CrashReporter {
  errors: Error[];
  role: string | null;
}

function createCrashReporterStandIn(): CrashReporterStandIn {
  const standIn: CrashReporterStandIn = {
    errors: [],
    role: null,
    recordError: (error) => void standIn.errors.push(error),
    setRole: (role) => void (standIn.role = role),
  };
  return standIn;
}

function createBackgroundTaskStandIn(): BackgroundTask & { run(): Promise<void> } {
  let definedJob = async () => {};
  return {
    define: (job) => void (definedJob = job),
    schedule: async () => {},
    run: () => definedJob(),
  };
}

/** The stand-ins that Jest and the browser preview share. Tests drive and inspect them. */
export function createRecordingAdapters() {
  const pushFake = createPushFake();
  return {
    pushFake,
    wrapPushService: pushFake.wrapService,
    scanner: createScannerStandIn(),
    localNotifications: createLocalNotificationsStandIn(),
    system: createSystemActionsStandIn(),
    crashReporter: createCrashReporterStandIn(),
    backgroundTask: createBackgroundTaskStandIn(),
  };
}
