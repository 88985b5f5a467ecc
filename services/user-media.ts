import { Image } from "expo-image";

import type { PlatformAdapters } from "@/platform/adapters";

/** Removes the agency photos and the alerts that the next user of the phone must not see. */
export async function clearUserMedia(adapters: PlatformAdapters): Promise<void> {
  await Promise.all([
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    adapters.localNotifications.dismissAll(),
  ]);
}
