import { ApiError } from '../api/ApiError';
import type { ClientFrame } from '../api/types';
import { realtimeClient } from '../realtime/realtimeClient';
import type { OutboxEntry } from './outboxStore';

export const ACK_TIMEOUT_MS = 8_000;

function toFrame({
  clientMessageId,
  conversation,
  body,
  mediaKey,
  replyTo,
}: OutboxEntry): ClientFrame {
  const fields = { type: 'message.send', clientMessageId } as const;
  return 'threadId' in conversation
    ? { ...fields, ...conversation, body, mediaKey, replyToId: replyTo?.id }
    : { ...fields, ...conversation, body: body ?? '' };
}

/**
 * Sends one frame. Rejects with ApiError at its `message.error` or after ACK_TIMEOUT_MS, and
 * resolves when `signal` aborts, which the outbox does at the acknowledgement.
 */
export function transmitEntry(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return resolve();

    const settle = (error?: ApiError) => {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', handleAbort);
      if (error) reject(error);
      else resolve();
    };
    const handleAbort = () => settle();
    const timer = setTimeout(() => {
      realtimeClient.verifyConnection();
      settle(new ApiError('unreachable', `No message.ack within ${ACK_TIMEOUT_MS} ms`));
    }, ACK_TIMEOUT_MS);
    const unsubscribe = realtimeClient.subscribe('message.error', (event) => {
      if (event.clientMessageId === entry.clientMessageId)
        settle(new ApiError(event.code, event.message));
    });

    signal.addEventListener('abort', handleAbort);
    realtimeClient.send(toFrame(entry));
  });
}
