import type { z } from "zod/v3";

import { createDraftStorage, findDrafts, listDraftFormKeys } from "@/storage/drafts";
import type { KeyValueStore } from "@/storage/key-value-store";
import { createPendingCaptureStorage } from "@/storage/pending-capture";

import type { OwnerId } from "./api/client";
import type { OutboxContent } from "./outbox/item";
import type { Outbox } from "./outbox/outbox";

export interface DraftOptions<Values> {
  /** Identifies the form and its subject, such as "report" or `update/${taskId}`. */
  formKey: string;
  /** Describes incomplete values too. A stored draft that does not match is not restored. */
  schema: z.ZodType<Values>;
  getPhotoPaths: (values: Values) => string[];
  /** The failed outbox item that the form edits. */
  editedItemId?: string;
}

export interface Draft<Values> {
  id: string;
  restoredValues: Values | null;
  /** The system ended the app while this draft's form was waiting for the camera or the gallery. */
  wasInterrupted: boolean;
  /** Also deletes the photos that `values` no longer holds. Rejects when storage is full. */
  save(values: Values): Promise<void>;
  /** Moves the draft to the outbox and resolves to the item's id. On rejection the draft is kept. */
  submit(content: OutboxContent): Promise<string>;
  /** Deletes the stored values and their photos. The draft can be saved again afterwards. */
  discard(): Promise<void>;
}

interface DraftDependencies {
  keyValueStore: KeyValueStore;
  outbox: Outbox;
  createId: () => string;
  reportError: (error: unknown) => void;
}

export function createDrafts({ keyValueStore, outbox, createId, reportError }: DraftDependencies) {
  const getEditKey = (itemId: string) => `edit/${itemId}`;

  async function open<Values>(
    ownerId: OwnerId,
    { formKey, schema, getPhotoPaths, editedItemId }: DraftOptions<Values>,
  ): Promise<Draft<Values>> {
    const key = editedItemId ? getEditKey(editedItemId) : formKey;
    const storage = createDraftStorage(keyValueStore, ownerId, key);
    const [storedDraft, pendingCapture] = await Promise.all([
      storage.read(),
      createPendingCaptureStorage(keyValueStore).read(),
      outbox.load(),
    ]);

    // The process can die between queueing the item and deleting its draft.
    const wasSubmitted =
      !editedItemId && storedDraft && storedDraft.id in outbox.store.getState().items;
    const restoredDraft = wasSubmitted ? null : storedDraft;
    const id = editedItemId ?? restoredDraft?.id ?? createId();
    let photoPaths = storedDraft?.photoPaths ?? [];
    let submission: Promise<string> | null = null;

    async function replacePhotoPaths(nextPaths: string[]) {
      const removedPaths = photoPaths.filter((path) => !nextPaths.includes(path));
      photoPaths = nextPaths;
      if (removedPaths.length > 0) await outbox.deleteUnusedPhotos(removedPaths);
    }

    async function discard() {
      await storage.delete();
      await replacePhotoPaths([]);
    }

    async function moveToOutbox(content: OutboxContent) {
      let itemId = id;
      if (editedItemId) itemId = await outbox.replace(editedItemId, content);
      else await outbox.submit({ ...content, id, ownerId });
      await discard().catch(reportError);
      return itemId;
    }

    return {
      id,
      restoredValues: restoredDraft && (schema.safeParse(restoredDraft.values).data ?? null),
      wasInterrupted: pendingCapture?.target.startsWith(id) ?? false,
      discard,

      async save(values) {
        if (submission) return;
        const nextPaths = getPhotoPaths(values);
        await storage.write({ id, values, photoPaths: nextPaths });
        await replacePhotoPaths(nextPaths);
      },

      submit(content) {
        submission ??= moveToOutbox(content).catch((error: unknown) => {
          submission = null;
          throw error;
        });
        return submission;
      },
    };
  }

  async function discardStoredDraft(ownerId: OwnerId, formKey: string) {
    const storage = createDraftStorage(keyValueStore, ownerId, formKey);
    const draft = await storage.read();
    await storage.delete();
    await outbox.deleteUnusedPhotos(draft?.photoPaths ?? []);
  }

  /** Deletes the unfinished edits of outbox items. Any user can have edited an anonymous item. */
  async function discardEdits(itemIds: string[]) {
    for (const { ownerId, formKey } of await findDrafts(keyValueStore, itemIds.map(getEditKey))) {
      await discardStoredDraft(ownerId, formKey);
    }
  }

  // An edit outlives Retry, which can fail again, and is obsolete once its item is delivered.
  outbox.onSettled((items) => {
    const deliveredIds = items.filter(({ state }) => state === "done").map(({ id }) => id);
    discardEdits(deliveredIds).catch(reportError);
  });

  return {
    open,
    discardEdits,

    async listStored(ownerId: OwnerId) {
      const formKeys = await listDraftFormKeys(keyValueStore, ownerId);
      return Promise.all(
        formKeys.map(async (formKey) => {
          const draft = await createDraftStorage(keyValueStore, ownerId, formKey).read();
          return { formKey, photoCount: draft?.photoPaths.length ?? 0 };
        }),
      );
    },

    async discardAll(ownerId: OwnerId) {
      for (const formKey of await listDraftFormKeys(keyValueStore, ownerId)) {
        await discardStoredDraft(ownerId, formKey);
      }
    },
  };
}
