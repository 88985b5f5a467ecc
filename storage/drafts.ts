import { z } from "zod/v3";

import { parseJson } from "@/utils/parse-json";

import type { KeyValueStore } from "./key-value-store";

export const DRAFT_KEY_PREFIX = "draft/";
const ANONYMOUS_OWNER_KEY = "anonymous";
const SCHEMA_VERSION = 1;

const draftSchema = z.object({
  /** Becomes the id of the outbox item and of the server's record. */
  id: z.string(),
  values: z.unknown(),
  photoPaths: z.array(z.string()),
});

const recordSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), draft: draftSchema });

export type StoredDraft = z.infer<typeof draftSchema>;

const getKeyPrefix = (ownerId: string | null) =>
  `${DRAFT_KEY_PREFIX}${ownerId ?? ANONYMOUS_OWNER_KEY}/`;

export async function listDraftFormKeys(keyValueStore: KeyValueStore, ownerId: string | null) {
  const prefix = getKeyPrefix(ownerId);
  const keys = await keyValueStore.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** The drafts of every owner that have one of `formKeys`. */
export async function findDrafts(keyValueStore: KeyValueStore, formKeys: string[]) {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(DRAFT_KEY_PREFIX));
  return keys.flatMap((key) => {
    const [ownerKey, ...formKeyParts] = key.slice(DRAFT_KEY_PREFIX.length).split("/");
    const formKey = formKeyParts.join("/");
    const ownerId = ownerKey === ANONYMOUS_OWNER_KEY ? null : (ownerKey ?? null);
    return formKeys.includes(formKey) ? { ownerId, formKey } : [];
  });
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
