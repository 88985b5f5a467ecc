import { ApiError } from "@/services/api/api-error";

import type { OutboxItem, OutboxItemChanges } from "./item";

export const MAX_ATTEMPT_COUNT = 10;
export const MAX_RETRY_DELAY_MS = 30 * 60_000;
const FIRST_RETRY_DELAY_MS = 30_000;
const DONE_RETENTION_MS = 24 * 60 * 60_000;

export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}

export function getTimeUntilDueMs({ lastAttemptAt, nextAttemptAt }: OutboxItem, now: number) {
  // `now` precedes `lastAttemptAt` after the clock is set back, which must not stall the item.
  if (nextAttemptAt === null || lastAttemptAt === null || now < lastAttemptAt) return 0;
  return Math.max(nextAttemptAt - now, 0);
}

export function isRetentionOver({ state, lastAttemptAt }: OutboxItem, now: number): boolean {
  return state === "done" && lastAttemptAt !== null && now - lastAttemptAt >= DONE_RETENTION_MS;
}

interface Failure {
  item: OutboxItem;
  error: unknown;
  now: number;
  /** The attempt started before the item's backoff had elapsed. */
  wasEarly: boolean;
  /** The phone went offline or the owner's session ended during the attempt. */
  wasInterrupted: boolean;
}

export function getChangesAfterFailure({
  item,
  error,
  now,
  wasEarly,
  wasInterrupted,
}: Failure): OutboxItemChanges {
  const apiError = error instanceof ApiError ? error : null;
  const lastError = apiError?.code ?? "unknown";
  const result = { lastError, lastAttemptAt: now };

  const isRefusal =
    apiError && apiError.status >= 400 && apiError.status !== 401 && !apiError.isTransient;
  // A refusal is not counted, so MAX_ATTEMPT_COUNT attempts always means an unreachable server.
  if (isRefusal) {
    return { ...result, state: "failed", lastErrorFields: apiError.fields, nextAttemptAt: null };
  }

  // Every return from the camera is a resume, so counting early attempts would exhaust all ten
  // within minutes of a server outage.
  const retryAfterMs = apiError?.retryAfterMs ?? 0;
  if (wasInterrupted || (wasEarly && retryAfterMs === 0)) return { state: "queued" };

  const attempt = { ...result, attempts: item.attempts + 1 };
  if (attempt.attempts >= MAX_ATTEMPT_COUNT) {
    return { ...attempt, state: "failed", nextAttemptAt: null };
  }
  const delayMs = Math.max(getRetryDelayMs(attempt.attempts), retryAfterMs);
  return { ...attempt, state: "queued", nextAttemptAt: now + delayMs };
}
