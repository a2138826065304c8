import type { Context } from '../context.js';
import { findViewers } from '../modules/auth/tokens.js';
import { createBatchQueue } from './batch-queue.js';
import { storePresence } from './presence.js';
import type { ClientSocket } from './socket-registry.js';

interface AuthRequest {
  socket: ClientSocket;
  token: string;
}

/** Registers and unregisters sockets, in batches, because after an outage all reconnect at once. */
export function createAuthenticator(context: Context, getListenerPid: () => number) {
  const { sockets, logger, metrics } = context;

  const presenceQueue = createBatchQueue<string>(
    (userIds) => storePresence(context, getListenerPid(), userIds),
    (error, userIds) => {
      logger.error({ error }, 'Storing presence failed');
      for (const userId of userIds) sockets.disconnect(userId, 'unavailable');
    },
  );

  /** Repeats the lookup if a revocation was delivered during it, since that missed these sockets. */
  async function findCurrentViewers(tokens: readonly string[]) {
    for (;;) {
      const { disconnectCount } = sockets;
      const viewers = await findViewers(context, tokens);
      if (disconnectCount === sockets.disconnectCount) return viewers;
    }
  }

  async function authenticateBatch(requests: AuthRequest[]): Promise<void> {
    const viewers = await findCurrentViewers(requests.map((request) => request.token));
    requests.forEach(({ socket }, index) => {
      const viewer = viewers[index];
      if (socket.readyState !== socket.OPEN) return;
      if (!sockets.isAccepting) return socket.closeWithReason('unavailable');
      if (!viewer) return socket.closeWithReason('unauthorized');
      if (viewer.suspension) return socket.closeWithReason('suspended');
      socket.userId = viewer.id;
      socket.tokenId = viewer.tokenId;
      // The heartbeat ignored any pong from before this point.
      socket.isAwaitingPong = false;
      sockets.add(viewer.id, socket);
      metrics.socketCount.inc();
      presenceQueue.push(viewer.id);
      sockets.send(socket, { type: 'ready' });
    });
  }

  const authQueue = createBatchQueue(authenticateBatch, (error, requests) => {
    logger.error({ error }, 'Authenticating sockets failed');
    for (const { socket } of requests) socket.closeWithReason('unavailable');
  });

  return {
    authenticate(socket: ClientSocket, token: string): void {
      socket.isAuthenticating = true;
      authQueue.push({ socket, token });
    },
    unregister(socket: ClientSocket): void {
      if (socket.userId === undefined) return;
      sockets.remove(socket.userId, socket);
      metrics.socketCount.dec();
      presenceQueue.push(socket.userId);
    },
    async waitUntilIdle(): Promise<void> {
      await authQueue.waitUntilIdle();
      await presenceQueue.waitUntilIdle();
    },
  };
}
