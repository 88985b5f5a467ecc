import { registerRootComponent } from "expo";

import type { PlatformAdapters } from "@/platform/adapters";
import { getAppServices } from "@/services/app-services";
import { runBackgroundJobs } from "@/services/background-jobs";

import { App } from "./App";

/** Call it at the module scope of an entry point, so that a headless launch finds the task. */
export function startApp(adapters: PlatformAdapters) {
  adapters.backgroundTask.define(() => runBackgroundJobs(getAppServices(adapters)));
  registerRootComponent(function Root() {
    return <App adapters={adapters} />;
  });
}
