import type { ClientFrame, ServerEvent } from '../api/types';

export const HEARTBEAT_INTERVAL_MS = 15_000;
export const RESPONSE_TIMEOUT_MS = 5_000;
export const HANDSHAKE_TIMEOUT_MS = 10_000;

export interface SocketConnection {
  send: (frame: ClientFrame) => void;
  /** Closes the connection unless a frame arrives within RESPONSE_TIMEOUT_MS. */
  ping: () => void;
  /** Closes the connection without calling `onClose`. */
  close: () => void;
}

interface SocketConnectionOptions {
  url: string;
  token: string;
  onEvent: (event: ServerEvent) => void;
  /** `closeCode` is null when the server stopped answering. */
  onClose: (closeCode: number | null) => void;
}

/** One authenticated WebSocket with a heartbeat. It never reconnects. */
export function openSocketConnection(options: SocketConnectionOptions): SocketConnection {
  const socket = new WebSocket(options.url);
  let isClosed = false;
  let isAwaitingResponse = true;
  let timer = setTimeout(() => handleClose(null), HANDSHAKE_TIMEOUT_MS);

  function send(frame: ClientFrame): void {
    socket.send(JSON.stringify(frame));
  }

  function ping(): void {
    if (isAwaitingResponse) return;
    isAwaitingResponse = true;
    clearTimeout(timer);
    timer = setTimeout(() => handleClose(null), RESPONSE_TIMEOUT_MS);
    send({ type: 'ping' });
  }

  function close(): void {
    isClosed = true;
    clearTimeout(timer);
    socket.close();
  }

  function handleClose(closeCode: number | null): void {
    if (isClosed) return;
    close();
    options.onClose(closeCode);
  }

  socket.onopen = () => send({ type: 'auth', token: options.token });
  socket.onmessage = ({ data }: { data: string }) => {
    if (isClosed) return;
    isAwaitingResponse = false;
    clearTimeout(timer);
    timer = setTimeout(ping, HEARTBEAT_INTERVAL_MS);
    options.onEvent(JSON.parse(data) as ServerEvent);
  };
  socket.onerror = () => handleClose(null);
  socket.onclose = ({ code }) => handleClose(code);

  return { send, ping, close };
}
