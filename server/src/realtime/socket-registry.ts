import type { Duplex } from 'node:stream';
import { WebSocket } from 'ws';
import type { Clock } from '../clock.js';
import { CLOSE_CODES, type CloseReason, type ServerEvent } from './protocol.js';

/** A client this far behind is dropped. It recovers by reconnecting and fetching over HTTP. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** A socket and its state, in one object because a process holds tens of thousands. */
export class ClientSocket extends WebSocket {
  userId: string | undefined = undefined;
  tokenId: string | undefined = undefined;
  isAuthenticating = false;
  isAwaitingPong = false;
  lastTypingTimeMs = 0;
  connection: Duplex | undefined = undefined;

  /** Frames that are sent in the same tick share one system call. */
  sendCoalesced(text: string): void {
    const { connection } = this;
    if (connection?.writableCorked === 0) {
      connection.cork();
      process.nextTick(() => connection.uncork());
    }
    this.send(text);
  }

  closeWithReason(reason: CloseReason): void {
    this.close(CLOSE_CODES[reason], reason);
  }
}

/** The authenticated sockets of this process, by user. */
export class SocketRegistry {
  /** False while events from other processes cannot arrive, and during shutdown. */
  isAccepting = false;
  /** Counts forced disconnects, so that an authentication can detect a concurrent one. */
  disconnectCount = 0;
  private readonly socketsByUserId = new Map<string, ClientSocket[]>();

  constructor(private readonly clock: Clock) {}

  add(userId: string, socket: ClientSocket): void {
    this.socketsByUserId.set(userId, this.list(userId).concat(socket));
  }

  remove(userId: string, socket: ClientSocket): void {
    const remaining = this.list(userId).filter((other) => other !== socket);
    if (remaining.length > 0) this.socketsByUserId.set(userId, remaining);
    else this.socketsByUserId.delete(userId);
  }

  hasUser(userId: string): boolean {
    return this.socketsByUserId.has(userId);
  }

  listUserIds(): string[] {
    return [...this.socketsByUserId.keys()];
  }

  send(socket: ClientSocket, event: ServerEvent): void {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
    socket.sendCoalesced(JSON.stringify({ serverTime: this.clock.now().toISOString(), ...event }));
  }

  sendToUser(userId: string, event: ServerEvent, excludedSocket?: ClientSocket): void {
    for (const socket of this.list(userId)) {
      if (socket !== excludedSocket) this.send(socket, event);
    }
  }

  disconnect(userId: string, reason: CloseReason, tokenId?: string): void {
    this.disconnectCount += 1;
    for (const socket of this.list(userId)) {
      if (tokenId === undefined || socket.tokenId === tokenId) socket.closeWithReason(reason);
    }
  }

  /** Closes every socket. Clients reconnect, to this process or another, and resync. */
  disconnectAll(): void {
    this.disconnectCount += 1;
    for (const userId of this.listUserIds()) this.disconnect(userId, 'unavailable');
  }

  private list(userId: string): ClientSocket[] {
    return this.socketsByUserId.get(userId) ?? [];
  }
}
