import { randomUUID } from 'expo-crypto';
import { ApiError, type ApiErrorCode } from '../api/ApiError';
import type { Schemas } from '../api/types';
import { onSignOut } from '../auth/authSession';
import { type Conversation, getConversationId } from '../messages/conversation';
import { realtimeClient } from '../realtime/realtimeClient';
import { getServerNow } from '../realtime/serverClock';
import {
  appendEntry,
  findEntry,
  type OutboxEntry,
  removeEntries,
  updateEntry,
  useOutboxStore,
} from './outboxStore';
import { transmitEntry } from './transmitEntry';
import { uploadEntryMedia } from './uploadEntryMedia';

export const MAX_ATTEMPT_COUNT = 4;
export const INITIAL_RETRY_DELAY_MS = 500;

/** The echo stays until the conversation's own state has rendered the acknowledged message. */
const SENT_RETENTION_MS = 1_000;

const TRANSIENT_ERROR_CODES: readonly ApiErrorCode[] = [
  'unreachable',
  'rate_limited',
  'service_unavailable',
];

type OutgoingMessage = Pick<OutboxEntry, 'conversation'> &
  Partial<Pick<OutboxEntry, 'body' | 'media' | 'replyTo'>>;

interface Delivery {
  clientMessageId: string;
  controller: AbortController;
  retryTimer?: ReturnType<typeof setTimeout>;
}

/** At most one per conversation id, which keeps the conversation's order. */
const deliveries = new Map<string, Delivery>();
const retentionTimers = new Set<ReturnType<typeof setTimeout>>();

function cancelDeliveries(isCancelled: (delivery: Delivery) => boolean): void {
  for (const [conversationId, delivery] of deliveries) {
    if (!isCancelled(delivery)) continue;
    clearTimeout(delivery.retryTimer);
    delivery.controller.abort();
    deliveries.delete(conversationId);
  }
}

/** Ends the deliveries of entries that left the `sending` status, and starts the next ones. */
function advanceDeliveries(): void {
  const isConnected = realtimeClient.getStatus() === 'connected';
  cancelDeliveries(
    ({ clientMessageId }) =>
      !isConnected || findEntry(clientMessageId)?.delivery.status !== 'sending',
  );
  if (!isConnected) return;

  for (const { clientMessageId, conversation, delivery } of useOutboxStore.getState().entries) {
    const conversationId = getConversationId(conversation);
    if (delivery.status !== 'sending' || deliveries.has(conversationId)) continue;
    const nextDelivery = { clientMessageId, controller: new AbortController() };
    deliveries.set(conversationId, nextDelivery);
    void attemptDelivery(nextDelivery, 1);
  }
}

/** Every attempt uses the same `clientMessageId`, so the server stores the message once. */
async function attemptDelivery(delivery: Delivery, attemptNumber: number): Promise<void> {
  const { clientMessageId, controller } = delivery;
  const entry = findEntry(clientMessageId);
  if (!entry) return;
  try {
    const needsUpload = entry.media !== null && entry.mediaKey === null;
    const readyEntry = needsUpload ? await uploadEntryMedia(entry, controller.signal) : entry;
    await transmitEntry(readyEntry, controller.signal);
  } catch (error) {
    if (controller.signal.aborted) return;
    // Any other error comes from reading the attachment's file.
    const errorCode = error instanceof ApiError ? error.code : 'invalid_attachment';
    if (TRANSIENT_ERROR_CODES.includes(errorCode) && attemptNumber < MAX_ATTEMPT_COUNT) {
      delivery.retryTimer = setTimeout(
        () => void attemptDelivery(delivery, attemptNumber + 1),
        INITIAL_RETRY_DELAY_MS * 2 ** (attemptNumber - 1),
      );
    } else {
      updateEntry(clientMessageId, { delivery: { status: 'failed', errorCode } });
    }
  }
}

function markSent(clientMessageId: string): void {
  updateEntry(clientMessageId, { delivery: { status: 'sent' } });
  const timer = setTimeout(() => {
    retentionTimers.delete(timer);
    discard(clientMessageId);
  }, SENT_RETENTION_MS);
  retentionTimers.add(timer);
}

/** A fetched message proves that its entry arrived, whatever the attempts reported. */
function confirmMessages(messages: readonly Schemas['Message'][]): void {
  for (const message of messages) {
    const isOwnText = message.kind === 'text' && message.sender === 'me';
    const entry =
      isOwnText && message.clientMessageId ? findEntry(message.clientMessageId) : undefined;
    if (entry && entry.delivery.status !== 'sent') markSent(entry.clientMessageId);
  }
}

function queueEntry(entry: Omit<OutboxEntry, 'sentAt' | 'delivery'>): void {
  const sentAt = new Date(getServerNow()).toISOString();
  appendEntry({ ...entry, sentAt, delivery: { status: 'sending' } });
}

function enqueue({
  conversation,
  body = null,
  media = null,
  replyTo = null,
}: OutgoingMessage): void {
  queueEntry({ clientMessageId: randomUUID(), conversation, body, media, mediaKey: null, replyTo });
}

/** Queues a failed entry again, after the entries that are waiting. */
function retry(clientMessageId: string): void {
  const entry = findEntry(clientMessageId);
  if (entry?.delivery.status !== 'failed') return;
  // The server sweeps an upload that no message has claimed.
  const isUploadLost = entry.delivery.errorCode === 'invalid_attachment';
  queueEntry(isUploadLost ? { ...entry, mediaKey: null } : entry);
}

function discard(clientMessageId: string): void {
  removeEntries((entry) => entry.clientMessageId === clientMessageId);
}

function discardConversation(conversation: Conversation): void {
  const conversationId = getConversationId(conversation);
  removeEntries((entry) => getConversationId(entry.conversation) === conversationId);
}

/** Restores the saved entries and delivers them until the resolved function is called. */
async function start(): Promise<() => void> {
  await useOutboxStore.persist.rehydrate();
  const subscriptions = [
    useOutboxStore.subscribe(advanceDeliveries),
    realtimeClient.onStatusChange(advanceDeliveries),
    // An acknowledgement counts whenever it arrives, also after its attempt has timed out.
    realtimeClient.subscribe('message.ack', ({ clientMessageId }) => markSent(clientMessageId)),
    onSignOut(() => removeEntries(() => true)),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    cancelDeliveries(() => true);
    retentionTimers.forEach((timer) => clearTimeout(timer));
    retentionTimers.clear();
  };
}

/** Sends the messages of sessions and threads, in order and exactly once. */
export const outbox = { start, enqueue, confirmMessages, retry, discard, discardConversation };
