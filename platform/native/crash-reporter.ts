import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError, setAttribute } from "@react-native-firebase/crashlytics";

import type { CrashReporter } from "@/platform/crash-reporter";

export function createNativeCrashReporter(): CrashReporter {
  // A build without Firebase files has no default app, and `getCrashlytics` would throw.
  // Creating the instance also installs the handler for uncaught errors.
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

  return {
    recordError(error) {
      if (crashlytics) recordError(crashlytics, error);
    },
    setRole(role) {
      // There is nowhere left to report a failure of the crash reporter.
      if (crashlytics) setAttribute(crashlytics, "role", role).catch(() => undefined);
    },
  };
}
