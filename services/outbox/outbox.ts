import {
  INITIAL_ATTEMPT_STATE,
  isAccessibleTo,
  type OutboxContent,
  type OutboxItem,
  type OutboxSubmission,
} from "./item";
import { createOutboxRepository, type RepositoryDependencies } from "./repository";
import { createSynchronizer, type SynchronizerDependencies } from "./synchronizer";

export interface OutboxDependencies extends RepositoryDependencies, SynchronizerDependencies {
  createId: () => string;
}

export function createOutbox(dependencies: OutboxDependencies) {
  const { clock, transport, getUserId, createId } = dependencies;
  const repository = createOutboxRepository(dependencies);
  const synchronizer = createSynchronizer(repository, dependencies);
  const pendingSubmissions = new Map<string, Promise<void>>();

  function findAccessibleItem(id: string): OutboxItem | undefined {
    const item = repository.getItem(id);
    return item && isAccessibleTo(item, getUserId()) ? item : undefined;
  }

  function getFailedItem(id: string): OutboxItem {
    const item = findAccessibleItem(id);
    if (item?.state !== "failed") {
      throw new Error(`Expected an outbox item with state=failed, got state=${item?.state}`);
    }
    return item;
  }

  async function enqueue(submission: OutboxSubmission) {
    await repository.load();
    if (repository.getItem(submission.id)) return;
    const createdAt = clock.getNow();
    await repository.save({
      ...submission,
      ...INITIAL_ATTEMPT_STATE,
      uploadedPhotoUrls: {},
      createdAt,
    });
    void synchronizer.sync();
  }

  return {
    store: repository.store,
    load: repository.load,
    deleteUnusedPhotos: repository.deleteUnusedPhotos,
    discardCorruptItems: repository.removeCorruptItems,
    sync: synchronizer.sync,
    setTimerEnabled: synchronizer.setTimerEnabled,
    onSettled: synchronizer.onSettled,

    /** Resolves once the item is durable, and rejects when it is not. A repeated id is ignored. */
    submit(submission: OutboxSubmission): Promise<void> {
      const { id } = submission;
      const pendingSubmission =
        pendingSubmissions.get(id) ??
        enqueue(submission).finally(() => pendingSubmissions.delete(id));
      pendingSubmissions.set(id, pendingSubmission);
      return pendingSubmission;
    },

    /** Resets the attempts of a failed or queued item and starts a sync. */
    async retry(id: string) {
      const item = findAccessibleItem(id);
      if (item?.state !== "failed" && item?.state !== "queued") return;
      await repository.update(id, INITIAL_ATTEMPT_STATE);
      void synchronizer.sync();
    },

    /**
     * Asks the server whether a failed item arrived after all, and marks it done if so.
     * Rejects when the server cannot be asked.
     */
    async prepareEdit(id: string): Promise<"editable" | "arrived"> {
      const item = getFailedItem(id);
      // After a conflict, the record that has this id is not this item.
      if (item.lastError === "id_conflict" || !(await transport.hasArrived(item)))
        return "editable";
      await synchronizer.confirmDelivery(id);
      return "arrived";
    },

    /** Queues a failed item with new content. Resolves to its id, which is new after a conflict. */
    async replace(id: string, content: OutboxContent): Promise<string> {
      const item = getFailedItem(id);
      const hasConflict = item.lastError === "id_conflict";
      const nextId = hasConflict ? createId() : id;
      await repository.save({ ...item, ...content, ...INITIAL_ATTEMPT_STATE, id: nextId });
      if (hasConflict) await repository.remove(item);
      else await repository.deleteUnusedPhotos(item.localPhotoPaths);
      void synchronizer.sync();
      return nextId;
    },

    /** Deletes an item and its photos, unless it is being sent. */
    async discard(id: string) {
      const item = findAccessibleItem(id);
      if (item && item.state !== "uploading") await repository.remove(item);
    },

    /** Deletes every item of a deleted account, the one that is being sent included. */
    async discardAll(ownerId: string) {
      const items = Object.values(repository.store.getState().items);
      await Promise.all(items.filter((item) => item.ownerId === ownerId).map(repository.remove));
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
