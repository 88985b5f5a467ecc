import type { Sockets } from "@/platform/sockets";
import type { Session } from "@/services/session";

import { runConnection, type ServerMessage } from "./connection";

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export type RealtimeEvent =
  | Extract<ServerMessage, { id: string }>
  /** `isReconnect` is true when events may have been missed since the user's data was fetched. */
  | { type: "connected"; isReconnect: boolean };

interface RealtimeDependencies {
  sockets: Sockets;
  apiUrl: string;
  session: Pick<Session, "getCredentials" | "getDeviceId">;
  refreshTokens: (rejectedAccess: string) => Promise<void>;
}

/** The jitter keeps every phone from reconnecting at the same moment after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export function createRealtimeClient(dependencies: RealtimeDependencies) {
  const { sockets, apiUrl, session, refreshTokens } = dependencies;
  const url = `${apiUrl.replace(/^http/, "ws")}/ws`;
  const listeners = new Set<(event: RealtimeEvent) => void>();
  let abortController: AbortController | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let lastAttempt: { userId: string | undefined } | null = null;
  let failureCount = 0;
  let isConnected = false;

  const emitEvent = (event: RealtimeEvent) => listeners.forEach((listener) => listener(event));

  async function connectOnce(signal: AbortSignal) {
    const login = await session.getCredentials();
    const credentials = login
      ? { access: login.access }
      : { deviceId: await session.getDeviceId() };
    if (signal.aborted) return;
    const isReconnect = lastAttempt !== null && lastAttempt.userId === login?.user.id;
    lastAttempt = { userId: login?.user.id };

    function handleMessage(message: ServerMessage) {
      if (message.type === "pong") return;
      if (message.type !== "ready") return emitEvent(message);
      isConnected = true;
      failureCount = 0;
      emitEvent({ type: "connected", isReconnect });
    }

    const closeCode = await runConnection({
      sockets,
      url,
      credentials,
      signal,
      onMessage: handleMessage,
    });
    if (login && closeCode === UNAUTHENTICATED_CLOSE_CODE) await refreshTokens(login.access);
  }

  async function connectWithRetry(signal: AbortSignal) {
    // A failed refresh or a locked secure store is one more failed attempt.
    await connectOnce(signal).catch(() => undefined);
    if (signal.aborted) return;
    isConnected = false;
    reconnectTimer = setTimeout(
      () => void connectWithRetry(signal),
      getReconnectDelayMs(failureCount),
    );
    failureCount += 1;
  }

  function disconnect() {
    abortController?.abort();
    abortController = null;
    clearTimeout(reconnectTimer);
    isConnected = false;
  }

  /** Opens a new socket as the current user, and keeps reconnecting until `disconnect`. */
  function connect() {
    disconnect();
    failureCount = 0;
    abortController = new AbortController();
    void connectWithRetry(abortController.signal);
  }

  return {
    connect,
    disconnect,

    /** Skips the rest of a reconnect delay. */
    retryNow() {
      if (abortController && !isConnected) connect();
    },

    /** For a request that ends the session on purpose, whose closed socket would read as expiry. */
    async runDisconnected<Result>(action: () => Promise<Result>): Promise<Result> {
      disconnect();
      try {
        return await action();
      } finally {
        connect();
      }
    },

    /** Returns the unsubscribe function. */
    subscribe(listener: (event: RealtimeEvent) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
