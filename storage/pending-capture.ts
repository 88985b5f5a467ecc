import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod/v3";

import { parseJson } from "@/utils/parse-json";

const STORAGE_KEY = "pendingCapture";
const SCHEMA_VERSION = 1;

const captureSchema = z.object({
  target: z.string(),
  openedAt: z.string(),
  /** The form's screen. Null once a launch has reopened it. */
  route: z.object({ name: z.string(), params: z.custom<object>().optional() }).nullable(),
});
const recordSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), capture: captureSchema });

/** The form field that opened the camera or gallery, for recovery after process death. */
export type PendingCapture = z.infer<typeof captureSchema>;

export async function readPendingCapture(): Promise<PendingCapture | null> {
  const record = parseJson(await AsyncStorage.getItem(STORAGE_KEY));
  return recordSchema.safeParse(record).data?.capture ?? null;
}

export function writePendingCapture(capture: PendingCapture) {
  return AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, capture }),
  );
}

export function deletePendingCapture() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
