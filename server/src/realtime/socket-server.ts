import type { Server } from 'node:http';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { WebSocketServer, type RawData } from 'ws';
import type { Context } from '../context.js';
import { LIMITS } from '../limits.js';
import { createAuthenticator } from './authenticator.js';
import { createBatchQueue } from './batch-queue.js';
import { startListener } from './listener.js';
import { createMessageSender } from './message-sender.js';
import { frameEnvelopeSchema } from './protocol.js';
import { ClientSocket } from './socket-registry.js';
import { forwardTypingSignals, type TypingSignal } from './typing.js';

/** A socket that has not authenticated, or not answered a ping, by the next tick is dropped. */
const HEARTBEAT_INTERVAL_MS = 15_000;
const PINGS_PER_TURN = 100;
const CLOSE_TIMEOUT_MS = 2000;
/** Half of the interval at which the app sends, which tolerates network jitter. */
const MIN_TYPING_INTERVAL_MS = (LIMITS.typingIntervalSeconds * 1000) / 2;

function parseJson(data: RawData): unknown {
  try {
    // With the default binaryType, `ws` always passes one Buffer.
    return JSON.parse((data as Buffer).toString());
  } catch {
    return undefined;
  }
}

async function pingSockets(sockets: readonly ClientSocket[]): Promise<void> {
  for (const [index, socket] of sockets.entries()) {
    if (index % PINGS_PER_TURN === 0) await yieldToEventLoop();
    if (socket.isAwaitingPong) {
      socket.terminate();
    } else {
      socket.isAwaitingPong = true;
      socket.ping();
    }
  }
}

/** Serves `/ws` on `httpServer`. */
export async function startSocketServer(context: Context, httpServer: Server) {
  const { sockets, logger, clock } = context;
  const listener = await startListener(context);
  const authenticator = createAuthenticator(context, listener.getBackendPid);
  const messageSender = createMessageSender(context);
  const typingQueue = createBatchQueue<TypingSignal>(
    (signals) => forwardTypingSignals(context, signals),
    (error) => logger.warn({ error }, 'Forwarding typing signals failed'),
  );

  function handleTyping(socket: ClientSocket, userId: string, conversationId: string | undefined) {
    const nowMs = clock.now().getTime();
    if (!conversationId || nowMs - socket.lastTypingTimeMs < MIN_TYPING_INTERVAL_MS) return;
    socket.lastTypingTimeMs = nowMs;
    typingQueue.push({ userId, conversationId });
  }

  function handleFrame(socket: ClientSocket, data: RawData): void {
    if (socket.readyState !== socket.OPEN) return;
    const frame = parseJson(data);
    const envelope = frameEnvelopeSchema.safeParse(frame).data;
    if (!envelope) return socket.closeWithReason('malformedFrame');
    if (envelope.type === 'auth') {
      if (socket.isAuthenticating) return socket.closeWithReason('malformedFrame');
      return authenticator.authenticate(socket, envelope.token);
    }
    const { userId } = socket;
    if (userId === undefined) return socket.closeWithReason('malformedFrame');
    switch (envelope.type) {
      case 'message.send':
        return messageSender.handleFrame(socket, userId, envelope, frame);
      case 'typing':
        return handleTyping(socket, userId, envelope.sessionId ?? envelope.threadId);
      case 'ping':
        return sockets.send(socket, { type: 'pong' });
    }
  }

  function logProtocolError(error: Error): void {
    logger.debug({ error }, 'Socket closed after a protocol error');
  }

  const server = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: LIMITS.requestMaxBytes,
    WebSocket: ClientSocket,
  });
  httpServer.on('upgrade', (request, connection, head) => {
    server.handleUpgrade(request, connection, head, (socket) => {
      socket.connection = connection;
      socket.on('message', (data) => handleFrame(socket, data));
      socket.on('pong', () => (socket.isAwaitingPong = socket.userId === undefined));
      socket.on('close', () => authenticator.unregister(socket));
      socket.on('error', logProtocolError);
    });
  });

  const heartbeat = setInterval(() => {
    messageSender.deleteFullBuckets();
    void pingSockets([...server.clients]);
  }, HEARTBEAT_INTERVAL_MS);

  /** Closes every socket, then finishes the work that they started. */
  return async function stopSocketServer(): Promise<void> {
    clearInterval(heartbeat);
    await listener.stop();
    for (const socket of server.clients) socket.closeWithReason('unavailable');
    const terminateTimer = setTimeout(() => {
      for (const socket of server.clients) socket.terminate();
    }, CLOSE_TIMEOUT_MS);
    await new Promise((resolve) => server.close(resolve));
    clearTimeout(terminateTimer);
    await Promise.all(
      [messageSender, authenticator, typingQueue].map((queue) => queue.waitUntilIdle()),
    );
  };
}
