import { setTimeout as delay } from 'node:timers/promises';
import type { WebSocket } from 'ws';
import { connectToQuindi, createMessageFrame } from '../../bench/support/chat-clients.js';
import type { BenchPair, BenchUser } from '../../bench/support/population.js';
import { createApiClient } from '../../dev/api-client.js';
import type { Message } from '../../src/modules/messages/schemas.js';
import type { ServerEvent } from '../../src/realtime/protocol.js';

const RETRY_DELAY_MS = 50;
const SEND_INTERVAL_MS = 50;

export type ReconnectingClient = ReturnType<typeof startReconnectingClient>;

/**
 * Follows the documented client protocol: one message in flight, resent under the same id until it
 * is acknowledged, and a fetch after each reconnect. It tries `urls` in order.
 */
export function startReconnectingClient(urls: readonly string[], pair: BenchPair, user: BenchUser) {
  /** The sequence that the server acknowledged for each message, in sending order. */
  const acknowledgedSequences: number[] = [];
  const knownSequences = new Set<number>();
  let socket: WebSocket | undefined;
  let isAwaitingReply = false;
  let isSending = true;
  let isIdle = false;
  let isStopped = false;
  let connectionCount = 0;
  let lastSentIndex = -1;

  function handleEvent(event: ServerEvent): void {
    if (event.type === 'message.ack') {
      acknowledgedSequences[Number(event.clientMessageId)] = event.message.sequence;
    }
    if (event.type === 'message.ack' || event.type === 'message.error') isAwaitingReply = false;
    if (event.type === 'message.ack' || event.type === 'message' || event.type === 'dm.message') {
      knownSequences.add(event.message.sequence);
    }
  }

  async function fetchMissedMessages(url: string): Promise<void> {
    let afterSequence = 0;
    while (knownSequences.has(afterSequence + 1)) afterSequence += 1;
    for (let hasNewer = true; hasNewer;) {
      const { status, body } = await createApiClient(url, user.token).get<{
        messages?: Message[];
        items?: Message[];
        hasNewer?: boolean;
      }>(
        pair.kind === 'session'
          ? `/sessions/${pair.conversationId}`
          : `/threads/${pair.conversationId}/messages?afterSequence=${afterSequence}`,
      );
      if (status !== 200) throw new Error(`The resync answered ${status}.`);
      const sequences = (body.messages ?? body.items ?? []).map((message) => message.sequence);
      sequences.forEach((sequence) => knownSequences.add(sequence));
      afterSequence = Math.max(afterSequence, ...sequences);
      hasNewer = body.hasNewer ?? false;
    }
  }

  async function runConnection(url: string): Promise<void> {
    socket = await connectToQuindi(url, user, handleEvent);
    connectionCount += 1;
    await fetchMissedMessages(url);
    isAwaitingReply = false;
    while (socket.readyState === socket.OPEN && !isStopped) {
      const index = acknowledgedSequences.length;
      // After sending stops, a message that a fault interrupted is still retried.
      isIdle = !isSending && index > lastSentIndex;
      if (!isAwaitingReply && !isIdle) {
        isAwaitingReply = true;
        lastSentIndex = index;
        socket.send(createMessageFrame(pair, String(index), `Message ${index}`));
      }
      await delay(SEND_INTERVAL_MS);
    }
  }

  async function runConnections(): Promise<void> {
    for (let attemptIndex = 0; !isStopped; attemptIndex++) {
      // A refused or reset connection is the fault under test; the next attempt handles it.
      await runConnection(urls[attemptIndex % urls.length] ?? '').catch(() =>
        delay(RETRY_DELAY_MS),
      );
      isIdle = false;
      socket?.terminate();
    }
  }
  const finished = runConnections();

  return {
    pair,
    user,
    acknowledgedSequences,
    knownSequences,
    getConnectionCount: () => connectionCount,
    isIdle: () => isIdle,
    stopSending: () => void (isSending = false),
    async stop(): Promise<void> {
      isStopped = true;
      await finished;
    },
  };
}
