import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { vi } from 'vitest';
import { WebSocket } from 'ws';
import {
  serverEventSchema,
  type ClientFrame,
  type ServerEvent,
} from '../../src/realtime/protocol.js';

type EventType = ServerEvent['type'];
export type EventOf<Type extends EventType> = Extract<ServerEvent, { type: Type }>;

type MessageFields = {
  clientMessageId?: string;
  body?: string;
  mediaKey?: string;
  replyToId?: string;
} & ({ sessionId: string } | { threadId: string });

const WAIT_OPTIONS = { timeout: 10_000, interval: 5 };

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** Opens `/ws` without authenticating, and records every event. */
export async function openSocket(baseUrl: string) {
  const webSocket = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws`);
  const events: ServerEvent[] = [];
  webSocket.on('message', (data: Buffer) => {
    const event: unknown = JSON.parse(data.toString());
    // Fails the run if the server sends an event that openapi.json does not describe.
    serverEventSchema.parse(event);
    events.push(event as ServerEvent);
  });
  const closeCode = new Promise<number>((resolve) => webSocket.on('close', resolve));
  await once(webSocket, 'open');

  const send = (frame: ClientFrame) => webSocket.send(JSON.stringify(frame));
  const listEvents = <Type extends EventType>(type: Type) =>
    events.filter((event): event is EventOf<Type> => event.type === type);

  function waitUntilFound<Result>(description: string, find: () => Result | undefined) {
    return vi.waitFor(() => {
      const result = find();
      if (result === undefined) throw new Error(`The socket received no ${description}.`);
      return result;
    }, WAIT_OPTIONS);
  }

  return {
    webSocket,
    events,
    closeCode,
    send,
    listEvents,
    /** Resolves with the first matching event, whether it has already arrived or not. */
    waitForEvent: <Type extends EventType>(
      type: Type,
      predicate: (event: EventOf<Type>) => boolean = () => true,
    ) => waitUntilFound(`matching ${type} event`, () => listEvents(type).find(predicate)),
    /** Sends a message and resolves with its `message.ack` or `message.error`. */
    sendMessage({ clientMessageId = randomUUID(), ...fields }: MessageFields) {
      const startIndex = events.length;
      webSocket.send(JSON.stringify({ type: 'message.send', clientMessageId, ...fields }));
      return waitUntilFound(`reply to ${clientMessageId}`, () =>
        events
          .slice(startIndex)
          .filter((event) => event.type === 'message.ack' || event.type === 'message.error')
          .find((event) => event.clientMessageId === clientMessageId),
      );
    },
    async close(): Promise<void> {
      webSocket.close();
      await closeCode;
    },
  };
}

export async function connectSocket(baseUrl: string, token: string): Promise<TestSocket> {
  const socket = await openSocket(baseUrl);
  socket.send({ type: 'auth', token });
  await socket.waitForEvent('ready');
  return socket;
}
