import type { SocketHandlers, Sockets } from "@/platform/sockets";

interface SocketStandIn {
  url: string;
  sentMessages: unknown[];
  isClosed: boolean;
  /** Opens the socket and answers its first message with "ready". */
  accept(): void;
  receive(message: object): void;
  closeFromServer(code: number): void;
}

function createSocketStandIn(url: string, handlers: SocketHandlers): SocketStandIn {
  const receive = (message: object) => handlers.onMessage(JSON.stringify(message));
  return {
    url,
    sentMessages: [],
    isClosed: false,
    receive,
    closeFromServer: handlers.onClose,
    accept() {
      handlers.onOpen();
      receive({ type: "ready" });
    },
  };
}

/** A socket stays connecting until a test plays the server's part. */
export function createSocketsStandIn() {
  const opened: SocketStandIn[] = [];
  const sockets: Sockets = {
    open(url, handlers) {
      const socket = createSocketStandIn(url, handlers);
      opened.push(socket);
      return {
        send: (text) => void socket.sentMessages.push(JSON.parse(text)),
        close: () => void (socket.isClosed = true),
      };
    },
  };
  return {
    ...sockets,
    opened,
    getLatest(): SocketStandIn {
      const socket = opened.at(-1);
      if (!socket) throw new Error("No socket has been opened");
      return socket;
    },
  };
}
