import type { PhotoFiles } from "@/platform/photo-files";
import { DRAFT_KEY_PREFIX } from "@/storage/drafts";
import type { KeyValueStore } from "@/storage/key-value-store";
import { OUTBOX_KEY_PREFIX } from "@/storage/outbox-items";

/** Splits the raw text instead of parsing it, so that an unreadable record keeps its photos. */
async function readStoredStrings(keyValueStore: KeyValueStore, keyPrefix: string) {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const records = await Promise.all(keys.map((key) => keyValueStore.getItem(key)));
  return new Set(records.flatMap((record) => record?.split('"') ?? []));
}

/**
 * Deletes the photos that no draft or outbox item of any user refers to, which a crash between
 * storing a photo and saving its draft leaves behind. Call it before a form can open.
 */
export async function deleteOrphanPhotos(photoFiles: PhotoFiles, keyValueStore: KeyValueStore) {
  let orphanPaths = await photoFiles.list();
  // Drafts first: a submitted draft is deleted only after its outbox item is written.
  for (const keyPrefix of [DRAFT_KEY_PREFIX, OUTBOX_KEY_PREFIX]) {
    if (orphanPaths.length === 0) return;
    const storedStrings = await readStoredStrings(keyValueStore, keyPrefix);
    orphanPaths = orphanPaths.filter((path) => !storedStrings.has(path));
  }
  await Promise.all(orphanPaths.map((path) => photoFiles.delete(path)));
}
