export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the socket never opened. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Sockets {
  open(url: string, handlers: SocketHandlers): Socket;
}

export const webSockets: Sockets = {
  open(url, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url);
    socket.onopen = onOpen;
    socket.onmessage = ({ data }) => onMessage(String(data));
    socket.onclose = ({ code }) => onClose(code);
    return socket;
  },
};
