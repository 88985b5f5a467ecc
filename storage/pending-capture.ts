import { z } from "zod/v3";

import { parseJson } from "@/utils/parse-json";

import type { KeyValueStore } from "./key-value-store";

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

export function createPendingCaptureStorage(keyValueStore: KeyValueStore) {
  return {
    async read(): Promise<PendingCapture | null> {
      const record = parseJson(await keyValueStore.getItem(STORAGE_KEY));
      return recordSchema.safeParse(record).data?.capture ?? null;
    },
    write: (capture: PendingCapture) =>
      keyValueStore.setItem(
        STORAGE_KEY,
        JSON.stringify({ schemaVersion: SCHEMA_VERSION, capture }),
      ),
    delete: () => keyValueStore.removeItem(STORAGE_KEY),
  };
}
