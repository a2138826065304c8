import { ApiError } from '../api/ApiError';
import type { ClientFrame } from '../api/types';
import { realtimeClient } from '../realtime/realtimeClient';
import type { OutboxEntry } from './outboxStore';

export const ACK_TIMEOUT_MS = 8_000;

function toFrame({ clientMessageId, conversation, body, replyTo }: OutboxEntry): ClientFrame {
  const fields = { type: 'message.send', clientMessageId } as const;
  return 'threadId' in conversation
    ? { ...fields, ...conversation, body, replyToId: replyTo?.id }
    : { ...fields, ...conversation, body: body ?? '' };
}

/** Sends one frame and resolves at its `message.ack`. Rejects with ApiError. */
export function transmitEntry(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const settle = (error?: ApiError) => {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      signal.removeEventListener('abort', handleAbort);
      if (error) reject(error);
      else resolve();
    };
    const handleAbort = () => settle(new ApiError('cancelled', 'message.send was cancelled'));
    const handleDisconnect = () => settle(new ApiError('unreachable', 'The socket is closed'));

    const timer = setTimeout(() => {
      realtimeClient.verifyConnection();
      settle(new ApiError('unreachable', `No message.ack within ${ACK_TIMEOUT_MS} ms`));
    }, ACK_TIMEOUT_MS);
    const subscriptions = [
      realtimeClient.subscribe('message.ack', ({ clientMessageId }) => {
        if (clientMessageId === entry.clientMessageId) settle();
      }),
      realtimeClient.subscribe('message.error', ({ clientMessageId, code, message }) => {
        if (clientMessageId === entry.clientMessageId) settle(new ApiError(code, message));
      }),
      realtimeClient.onStatusChange(handleDisconnect),
    ];
    signal.addEventListener('abort', handleAbort);

    if (signal.aborted) handleAbort();
    else if (!realtimeClient.send(toFrame(entry))) handleDisconnect();
  });
}
