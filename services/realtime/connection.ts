import { z } from "zod/v3";

import type { Sockets } from "@/platform/sockets";
import { parseJson } from "@/utils/parse-json";

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 20_000;

const serverMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("pong") }),
  z.object({ type: z.literal("notification"), id: z.string() }),
  z.object({ type: z.literal("change"), entityType: z.string(), id: z.string() }),
]);

export type ServerMessage = z.infer<typeof serverMessageSchema>;

interface ConnectionOptions {
  sockets: Sockets;
  url: string;
  credentials: { access: string } | { deviceId: string };
  signal: AbortSignal;
  onMessage: (message: ServerMessage) => void;
}

/**
 * Authenticates one socket and pings it until it ends. Resolves to the server's close code, or to
 * null after a timeout or an abort.
 */
export function runConnection({ sockets, url, credentials, signal, onMessage }: ConnectionOptions) {
  return new Promise<number | null>((resolve) => {
    if (signal.aborted) return resolve(null);
    let isEnded = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const socket = sockets.open(url, {
      onOpen: () => socket.send(JSON.stringify({ type: "authenticate", ...credentials })),
      onClose: endConnection,
      onMessage(text) {
        const message = serverMessageSchema.safeParse(parseJson(text)).data;
        if (isEnded || !message) return;
        if (message.type === "ready" || message.type === "pong") {
          restartTimer(sendPing, PING_INTERVAL_MS);
        }
        onMessage(message);
      },
    });
    signal.addEventListener("abort", abortConnection);
    restartTimer(abortConnection, RESPONSE_TIMEOUT_MS);

    function restartTimer(callback: () => void, delayMs: number) {
      clearTimeout(timer);
      timer = setTimeout(callback, delayMs);
    }

    function sendPing() {
      socket.send(JSON.stringify({ type: "ping" }));
      restartTimer(abortConnection, RESPONSE_TIMEOUT_MS);
    }

    function endConnection(closeCode: number | null) {
      isEnded = true;
      clearTimeout(timer);
      signal.removeEventListener("abort", abortConnection);
      resolve(closeCode);
    }

    // A socket on a dead link reports its close only after the system's own long timeout.
    function abortConnection() {
      endConnection(null);
      socket.close();
    }
  });
}
