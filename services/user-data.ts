import { Image } from "expo-image";

import type { AppServices } from "./app-services";

/** Removes the records, photos and alerts that the next user of the phone must not see. */
export async function clearUserData(services: AppServices): Promise<void> {
  await Promise.all([
    services.queryPersistence.clear(),
    services.offlineDataset.clear(),
    services.adapters.localNotifications.dismissAll(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
