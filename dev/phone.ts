import { registerDevMenuItems } from "expo-dev-client";

import { startApp } from "@/app/start-app";
import { nativeAdapters } from "@/platform/native/adapters";

import { createPushFake } from "./stand-ins/push";

const pushFake = createPushFake();
void registerDevMenuItems([
  { name: 'Emit a "report fixed" push', callback: () => void pushFake.emitReportFixed() },
]);

startApp({ ...nativeAdapters, wrapPushService: pushFake.wrapService });
