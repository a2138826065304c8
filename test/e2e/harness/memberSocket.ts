import { expect } from '@playwright/test';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { ClientFrame, ServerEvent, ServerEventOf } from '../../../src/services/api/types';

export type MemberSocket = Awaited<ReturnType<typeof openMemberSocket>>;

/** Connects as the owner of `token`, and records every event. */
export async function openMemberSocket(apiUrl: string, token: string) {
  const socket = new WebSocket(`${apiUrl.replace('http', 'ws')}/ws`);
  const unreadEvents: ServerEvent[] = [];
  socket.on('message', (data: Buffer) => {
    unreadEvents.push(JSON.parse(data.toString()) as ServerEvent);
  });

  function send(frame: ClientFrame): void {
    socket.send(JSON.stringify(frame));
  }

  /** Returns the oldest event of `type` that no earlier call returned. */
  async function waitForEvent<Type extends ServerEvent['type']>(type: Type) {
    const getTypes = () => unreadEvents.map((event) => event.type);
    await expect.poll(getTypes, { intervals: [25] }).toContain(type);
    return unreadEvents.splice(getTypes().indexOf(type), 1)[0] as ServerEventOf<Type>;
  }

  await once(socket, 'open');
  send({ type: 'auth', token });
  await waitForEvent('ready');
  return { send, waitForEvent, close: () => socket.terminate() };
}
