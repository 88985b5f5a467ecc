import { createStore, del, entries, get, set } from "idb-keyval";

import type { PhotoFiles } from "@/platform/photo-files";
import type { SecureStore } from "@/platform/secure-store";
import type { TextFiles } from "@/platform/text-files";

export function createSecureStore(): SecureStore {
  const store = createStore("secure-store", "values");
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    delete: (key) => del(key, store),
  };
}

export function createTextFiles(): TextFiles {
  const store = createStore("text-files", "files");
  return {
    read: async (fileName) => (await get<string>(fileName, store)) ?? null,
    write: (fileName, content) => set(fileName, content, store),
    delete: (fileName) => del(fileName, store),
  };
}

/** `getUri` is synchronous, so every stored photo gets its object URL before the app starts. */
export async function loadPhotoFiles(): Promise<PhotoFiles> {
  const store = createStore("photo-files", "files");
  const storedPhotos = await entries<string, Blob>(store);
  const uris = new Map(storedPhotos.map(([name, blob]) => [name, URL.createObjectURL(blob)]));
  return {
    async save(sourceUri, fileName) {
      const blob = await (await fetch(sourceUri)).blob();
      await set(fileName, blob, store);
      uris.set(fileName, URL.createObjectURL(blob));
    },
    getUri: (fileName) => uris.get(fileName) ?? "data:,",
    exists: async (fileName) => uris.has(fileName),
    list: async () => [...uris.keys()],
    async delete(fileName) {
      await del(fileName, store);
      uris.delete(fileName);
    },
  };
}
