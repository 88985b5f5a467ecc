import { ApiError } from "@/services/api/api-error";

import type { Clock } from "./clock";
import { isAccessibleTo, listAccessibleItems, type OutboxItem } from "./item";
import type { OutboxRepository } from "./repository";
import {
  getChangesAfterFailure,
  getTimeUntilDueMs,
  isRetentionOver,
  MAX_RETRY_DELAY_MS,
} from "./retry-policy";
import { sendItem } from "./send-item";
import type { OutboxTransport } from "./transport";

export interface SynchronizerDependencies {
  transport: OutboxTransport;
  clock: Clock;
  isOnline: () => boolean;
  getUserId: () => string | null;
  reportError: (error: unknown) => void;
}

/** Receives the items that one sync delivered or failed, in their new state. */
export type SettledListener = (items: OutboxItem[]) => void;

/** Decides when each item is sent. At most one sync runs, and it sends one item at a time. */
export function createSynchronizer(
  repository: OutboxRepository,
  { transport, clock, isOnline, getUserId, reportError }: SynchronizerDependencies,
) {
  const settledListeners = new Set<SettledListener>();
  const earlyAttemptIds = new Set<string>();
  let lastSync = Promise.resolve();
  let isTimerEnabled = false;
  let cancelTimer: (() => void) | null = null;

  function listSendableItems() {
    if (!isOnline()) return [];
    const items = listAccessibleItems(repository.store.getState().items, getUserId());
    return items.filter((item) => item.state === "queued");
  }

  const isDue = (item: OutboxItem) => getTimeUntilDueMs(item, clock.getNow()) === 0;

  const findNextItem = () =>
    listSendableItems().find((item) => isDue(item) || earlyAttemptIds.has(item.id));

  function markDone(id: string) {
    const lastAttemptAt = clock.getNow();
    return repository.update(id, {
      state: "done",
      lastError: null,
      nextAttemptAt: null,
      lastAttemptAt,
    });
  }

  /** Resolves to the item in its new state, or to null when it was discarded meanwhile. */
  async function attemptItem(item: OutboxItem): Promise<OutboxItem | null> {
    const wasEarly = !isDue(item);
    await repository.update(item.id, { state: "uploading" });
    try {
      await sendItem(item, repository, transport);
      return await markDone(item.id);
    } catch (error) {
      if (!repository.getItem(item.id)) return null;
      if (!(error instanceof ApiError)) reportError(error);
      const wasInterrupted = !isOnline() || !isAccessibleTo(item, getUserId());
      const failure = { item, error, now: clock.getNow(), wasEarly, wasInterrupted };
      return await repository.update(item.id, getChangesAfterFailure(failure));
    }
  }

  function notifySettled(items: OutboxItem[]) {
    if (items.length > 0) settledListeners.forEach((listener) => listener(items));
  }

  async function removeExpiredItems() {
    for (const item of Object.values(repository.store.getState().items)) {
      if (isRetentionOver(item, clock.getNow())) await repository.remove(item).catch(reportError);
    }
  }

  function scheduleNextSync() {
    cancelTimer?.();
    if (!isTimerEnabled) return;
    const delaysMs = listSendableItems().map((item) => getTimeUntilDueMs(item, clock.getNow()));
    if (delaysMs.length === 0) return;
    cancelTimer = clock.startTimer(() => void sync(), Math.min(...delaysMs, MAX_RETRY_DELAY_MS));
  }

  async function runSync(ignoresBackoff: boolean) {
    await repository.load();
    if (ignoresBackoff) {
      const items = listSendableItems().filter((item) => item.lastError !== "throttled");
      items.forEach((item) => earlyAttemptIds.add(item.id));
    }

    const settledItems: OutboxItem[] = [];
    for (let item = findNextItem(); item; item = findNextItem()) {
      earlyAttemptIds.delete(item.id);
      const result = await attemptItem(item);
      if (result && result.state !== "queued") settledItems.push(result);
    }
    earlyAttemptIds.clear();

    scheduleNextSync();
    notifySettled(settledItems);
    await removeExpiredItems();
  }

  /** Sends the items that are due, or with `ignoresBackoff` all but throttled ones. Never rejects. */
  function sync({ ignoresBackoff = false } = {}): Promise<void> {
    lastSync = lastSync.then(() => runSync(ignoresBackoff)).catch(reportError);
    return lastSync;
  }

  return {
    sync,

    /** Records a delivery that was discovered outside a sync. */
    async confirmDelivery(id: string) {
      notifySettled([await markDone(id)]);
    },

    /** The background task leaves the retry timer off, because the system suspends timers. */
    setTimerEnabled(isEnabled: boolean) {
      isTimerEnabled = isEnabled;
      scheduleNextSync();
    },

    onSettled(listener: SettledListener): () => void {
      settledListeners.add(listener);
      return () => settledListeners.delete(listener);
    },
  };
}
