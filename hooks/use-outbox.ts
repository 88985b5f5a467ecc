import { useMemo } from "react";
import { useStore } from "zustand";

import { useServices } from "@/context/AppProvider";
import {
  isAccessibleTo,
  listAccessibleItems,
  wasUnsentAt,
  type OutboxItem,
} from "@/services/outbox/item";
import type { OutboxKindName } from "@/services/outbox/kinds";
import type { OutboxState } from "@/services/outbox/repository";
import { useCurrentUser } from "@/stores/session";

export function useOutboxState<Selected>(selector: (state: OutboxState) => Selected): Selected {
  return useStore(useServices().outbox.store, selector);
}

/** Returns the items that the current user can see, oldest first. Upload progress is not included. */
export function useOutboxItems(): OutboxItem[] {
  const userId = useCurrentUser()?.id ?? null;
  const items = useOutboxState((state) => state.items);
  return useMemo(() => listAccessibleItems(items, userId), [items, userId]);
}

function hasKind<Kind extends OutboxKindName>(
  item: OutboxItem,
  kind: Kind,
): item is Extract<OutboxItem, { kind: Kind }> {
  return item.kind === kind;
}

/**
 * Returns the queued, uploading and failed items of one kind, oldest first. With `fetchedAt`, it
 * adds those delivered since then, which a list fetched at that time does not hold.
 */
export function useUnsentItems<Kind extends OutboxKindName>(kind: Kind, fetchedAt = Infinity) {
  const items = useOutboxItems();
  return useMemo(
    () =>
      items.filter((item) => wasUnsentAt(item, fetchedAt)).filter((item) => hasKind(item, kind)),
    [items, kind, fetchedAt],
  );
}

/** Returns the item in any state, or undefined when the current user has no such item. */
export function useOutboxItem<Kind extends OutboxKindName>(kind: Kind, id: string | undefined) {
  const userId = useCurrentUser()?.id ?? null;
  const item = useOutboxState((state) => (id ? state.items[id] : undefined));
  return item && isAccessibleTo(item, userId) && hasKind(item, kind) ? item : undefined;
}

/** Returns the uploaded share of the item's photos in whole percent, or null when it is idle. */
export function useUploadPercent(id: string): number | null {
  return useOutboxState(({ upload }) =>
    upload?.itemId === id ? Math.round(upload.fraction * 100) : null,
  );
}

/** `waitingCount` covers queued and uploading items. */
export function useOutboxCounts() {
  const unsentItems = useOutboxItems().filter((item) => item.state !== "done");
  const failedCount = unsentItems.filter((item) => item.state === "failed").length;
  return { failedCount, waitingCount: unsentItems.length - failedCount };
}
