import type { SecureStore } from "@/platform/secure-store";

const STORAGE_KEY = "deviceId";

/** A read error propagates: a new id would detach the phone from its reports and follows. */
export async function readOrCreateDeviceId(
  secureStore: SecureStore,
  createId: () => string,
): Promise<string> {
  const storedId = await secureStore.get(STORAGE_KEY);
  if (storedId !== null) return storedId;

  // Two ids give this secret 252 random bits.
  const deviceId = createId() + createId();
  await secureStore.set(STORAGE_KEY, deviceId);
  return deviceId;
}
