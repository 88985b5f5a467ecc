import { createStore } from "zustand/vanilla";

import type { PhotoFiles } from "@/platform/photo-files";
import type { OutboxStorage } from "@/storage/outbox-items";
import { memoizeAsync } from "@/utils/memoize-async";

import { hasKnownKind, type OutboxItem, type OutboxItemChanges } from "./item";

export interface OutboxState {
  /** Every owner's items, by id. */
  items: Record<string, OutboxItem>;
  /** Stored values that cannot be parsed. They stay in storage until the user discards them. */
  corruptIds: string[];
  /** Separate from `items`, so that a progress event re-renders no list. */
  upload: { itemId: string; fraction: number } | null;
}

export interface RepositoryDependencies {
  storage: OutboxStorage;
  photoFiles: Pick<PhotoFiles, "delete">;
  reportError: (error: unknown) => void;
}

/** Keeps the items in storage and in an observable store. */
export function createOutboxRepository({
  storage,
  photoFiles,
  reportError,
}: RepositoryDependencies) {
  const store = createStore<OutboxState>(() => ({
    items: {},
    corruptIds: [],
    upload: null,
  }));

  const getItem = (id: string) => store.getState().items[id];

  function setItem(item: OutboxItem) {
    store.setState(({ items }) => ({ items: { ...items, [item.id]: item } }));
  }

  const load = memoizeAsync(async () => {
    const items: OutboxState["items"] = {};
    const corruptIds: string[] = [];
    const loadItem = async (id: string) => {
      const item = await storage.read(id);
      if (!item || !hasKnownKind(item)) corruptIds.push(id);
      else items[id] = item.state === "uploading" ? { ...item, state: "queued" } : item;
    };
    const ids = await storage.listIds();
    await Promise.all(ids.map((id) => loadItem(id).catch(reportError)));
    store.setState({ items, corruptIds });
  });

  /** Deletes each of `paths` that no item refers to. */
  async function deleteUnusedPhotos(paths: string[]) {
    await load();
    const items = Object.values(store.getState().items);
    const usedPaths = new Set(items.flatMap((item) => item.localPhotoPaths));
    const unusedPaths = paths.filter((path) => !usedPaths.has(path));
    await Promise.all(unusedPaths.map((path) => photoFiles.delete(path).catch(reportError)));
  }

  return {
    store,
    load,
    getItem,
    deleteUnusedPhotos,

    /** The item becomes visible only once it is durable. */
    async save(item: OutboxItem) {
      await storage.write(item);
      setItem(item);
    },

    /** Tolerates a failed write: the stored state is then older, and resending is idempotent. */
    async update(id: string, changes: OutboxItemChanges): Promise<OutboxItem> {
      const item = getItem(id);
      if (!item) throw new Error("Cannot update an outbox item that is not loaded");
      const updatedItem = { ...item, ...changes };
      setItem(updatedItem);
      await storage.write(updatedItem).catch(reportError);
      return updatedItem;
    },

    async remove(item: OutboxItem) {
      // Hidden first, so that a sync cannot pick the item up while it is being deleted.
      store.setState(({ items: { [item.id]: _removed, ...items } }) => ({ items }));
      try {
        await storage.delete(item.id);
      } catch (error) {
        setItem(item);
        throw error;
      }
      await deleteUnusedPhotos(item.localPhotoPaths);
    },

    async removeCorruptItems() {
      await Promise.all(store.getState().corruptIds.map(storage.delete));
      store.setState({ corruptIds: [] });
    },
  };
}

export type OutboxRepository = ReturnType<typeof createOutboxRepository>;
