import { z } from "zod/v3";

import { parseJson } from "@/utils/parse-json";

import type { KeyValueStore } from "./key-value-store";

export const DRAFT_KEY_PREFIX = "draft/";
const SCHEMA_VERSION = 1;

const draftSchema = z.object({
  /** Becomes the id of the outbox item and of the server's record. */
  id: z.string(),
  values: z.unknown(),
  photoPaths: z.array(z.string()),
});

const recordSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), draft: draftSchema });

export type StoredDraft = z.infer<typeof draftSchema>;

const getKeyPrefix = (ownerId: string | null) => `${DRAFT_KEY_PREFIX}${ownerId ?? "anonymous"}/`;

export async function listDraftFormKeys(keyValueStore: KeyValueStore, ownerId: string | null) {
  const prefix = getKeyPrefix(ownerId);
  const keys = await keyValueStore.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export function createDraftStorage(
  keyValueStore: KeyValueStore,
  ownerId: string | null,
  formKey: string,
) {
  const key = getKeyPrefix(ownerId) + formKey;
  return {
    async read(): Promise<StoredDraft | null> {
      const record = parseJson(await keyValueStore.getItem(key));
      return recordSchema.safeParse(record).data?.draft ?? null;
    },
    write: (draft: StoredDraft) =>
      keyValueStore.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, draft })),
    delete: () => keyValueStore.removeItem(key),
  };
}
