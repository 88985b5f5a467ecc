import { createClientError } from "./api-error";

/**
 * Runs `request` and aborts it after `timeoutMs`, which `restartTimer` replaces, or when
 * `callerSignal` aborts. A timeout rejects with the code "timeout", other failures with "offline".
 */
export async function runWithTimeout<Result>(
  request: (signal: AbortSignal, restartTimer: (delayMs: number) => void) => Promise<Result>,
  timeoutMs: number,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  const restartTimer = (delayMs: number) => {
    clearTimeout(timer);
    timer = setTimeout(abort, delayMs);
  };
  callerSignal?.addEventListener("abort", abort);
  if (callerSignal?.aborted) abort();

  try {
    return await request(controller.signal, restartTimer);
  } catch (error) {
    // expo/fetch rejects an aborted request with its generic FetchError, so test the signals.
    if (callerSignal?.aborted) throw error;
    throw createClientError(controller.signal.aborted ? "timeout" : "offline");
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener("abort", abort);
  }
}
