import type { OwnerId } from "@/services/api/client";
import type { StoredOutboxItem } from "@/storage/outbox-items";

import { OUTBOX_KINDS, type OutboxKindName, type OutboxPayloads } from "./kinds";

export type OutboxContent<Kind extends OutboxKindName = OutboxKindName> = {
  [Name in Kind]: { kind: Name; payload: OutboxPayloads[Name]; localPhotoPaths: string[] };
}[Kind];

export type OutboxSubmission = OutboxContent & { id: string; ownerId: OwnerId };

export type OutboxItem<Kind extends OutboxKindName = OutboxKindName> = {
  [Name in Kind]: Omit<StoredOutboxItem, "kind" | "payload"> & {
    kind: Name;
    payload: OutboxPayloads[Name];
  };
}[Kind];

export type OutboxItemChanges = Partial<Omit<StoredOutboxItem, "id" | "kind" | "payload">>;

/** The state of an item that has not been tried since it was submitted, edited or retried. */
export const INITIAL_ATTEMPT_STATE = {
  state: "queued",
  attempts: 0,
  lastError: null,
  lastErrorFields: {},
  lastAttemptAt: null,
  nextAttemptAt: null,
} as const satisfies OutboxItemChanges;

export function hasKnownKind(item: StoredOutboxItem): item is OutboxItem {
  return item.kind in OUTBOX_KINDS;
}

/** True when server data that was fetched at `time`, in epoch milliseconds, can lack the item. */
export function wasUnsentAt({ state, lastAttemptAt }: OutboxItem, time: number): boolean {
  return state !== "done" || (lastAttemptAt ?? 0) > time;
}

/** Anonymous items belong to the phone, so every user of it can see and send them. */
export function isAccessibleTo(item: OutboxItem, userId: string | null): boolean {
  return item.ownerId === null || item.ownerId === userId;
}

/** Returns the items that `userId` can access, oldest first. */
export function listAccessibleItems(
  items: Record<string, OutboxItem>,
  userId: string | null,
): OutboxItem[] {
  return Object.values(items)
    .filter((item) => isAccessibleTo(item, userId))
    .sort((first, second) => first.createdAt - second.createdAt);
}
