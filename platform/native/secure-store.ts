import * as ExpoSecureStore from "expo-secure-store";

import type { SecureStore } from "@/platform/secure-store";

// The background task reads the tokens while the iPhone is locked.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK };

export const nativeSecureStore: SecureStore = {
  get: (key) => ExpoSecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  delete: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
