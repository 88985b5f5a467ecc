import { z } from "zod/v3";

import { parseJson } from "@/utils/parse-json";

import type { KeyValueStore } from "./key-value-store";

export const OUTBOX_KEY_PREFIX = "outbox/";
const SCHEMA_VERSION = 1;

// Times are milliseconds since the epoch, by the phone's clock.
const itemSchema = z.object({
  id: z.string(),
  kind: z.string(),
  ownerId: z.string().nullable(),
  payload: z.custom<object>((payload) => typeof payload === "object" && payload !== null),
  /** File names in `PhotoFiles`. */
  localPhotoPaths: z.array(z.string()),
  /** Maps each uploaded entry of `localPhotoPaths` to its URL. */
  uploadedPhotoUrls: z.record(z.string(), z.string()),
  state: z.enum(["queued", "uploading", "failed", "done"]),
  attempts: z.number(),
  /** An error code. */
  lastError: z.string().nullable(),
  lastErrorFields: z.record(z.string(), z.array(z.string())),
  createdAt: z.number(),
  lastAttemptAt: z.number().nullable(),
  nextAttemptAt: z.number().nullable(),
});

const recordSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), item: itemSchema });

export type StoredOutboxItem = z.infer<typeof itemSchema>;

/** One key per item, so a corrupt value affects no other item. */
export function createOutboxStorage(keyValueStore: KeyValueStore) {
  return {
    async listIds(): Promise<string[]> {
      const keys = await keyValueStore.getAllKeys();
      return keys
        .filter((key) => key.startsWith(OUTBOX_KEY_PREFIX))
        .map((key) => key.slice(OUTBOX_KEY_PREFIX.length));
    },

    /** Resolves to null when the value is corrupt or has an unknown schema version. */
    async read(id: string): Promise<StoredOutboxItem | null> {
      const record = parseJson(await keyValueStore.getItem(OUTBOX_KEY_PREFIX + id));
      return recordSchema.safeParse(record).data?.item ?? null;
    },

    write: (item: StoredOutboxItem) =>
      keyValueStore.setItem(
        OUTBOX_KEY_PREFIX + item.id,
        JSON.stringify({ schemaVersion: SCHEMA_VERSION, item }),
      ),

    delete: (id: string) => keyValueStore.removeItem(OUTBOX_KEY_PREFIX + id),
  };
}

export type OutboxStorage = ReturnType<typeof createOutboxStorage>;
