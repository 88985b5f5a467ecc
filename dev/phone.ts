import { startApp } from "@/app/start-app";
import { nativeAdapters } from "@/platform/native/adapters";

startApp(nativeAdapters);
