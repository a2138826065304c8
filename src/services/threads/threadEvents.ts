import type { Schemas, ServerEventOf } from '../api/types';
import { realtimeClient } from '../realtime/realtimeClient';
import {
  findCachedThread,
  refreshThread,
  restartQueries,
  storeThread,
  threadKeys,
} from './threadCache';
import { storeMessage } from './threadHistory';

function applyNewMessage(threadId: string, message: Schemas['Message']): void {
  storeMessage(threadId, message);
  const thread = findCachedThread(threadId);
  if (thread && message.sequence <= thread.lastSequence) return;
  if (message.kind !== 'text' || message.sequence - 1 !== thread?.lastSequence) {
    return refreshThread(threadId);
  }
  storeThread({
    ...thread,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    lastSequence: message.sequence,
    unreadCount: thread.unreadCount + (message.sender === 'partner' ? 1 : 0),
  });
  // A first message can make the thread a request, and an answer accepts one.
  if (message.sequence === 1 || thread.isRequest) refreshThread(threadId);
}

function applyRead({ threadId, reader, sequence, serverTime }: ServerEventOf<'dm.read'>): void {
  const thread = findCachedThread(threadId);
  if (reader === 'partner') {
    if (thread)
      storeThread({ ...thread, partnerReadSequence: sequence, partnerReadAt: serverTime });
  } else if (thread && sequence >= thread.lastSequence) {
    storeThread({ ...thread, lastReadSequence: sequence, unreadCount: 0, isMarkedUnread: false });
  } else {
    refreshThread(threadId);
  }
}

/** Keeps the cached inbox and threads current until the result is called. */
export function subscribeToThreadEvents(): () => void {
  const subscriptions = [
    realtimeClient.subscribe('dm.message', ({ threadId, message }) =>
      applyNewMessage(threadId, message),
    ),
    realtimeClient.subscribe('message.ack', ({ threadId, message }) => {
      if (threadId !== undefined) applyNewMessage(threadId, message);
    }),
    realtimeClient.subscribe('dm.updated', ({ threadId, message }) =>
      storeMessage(threadId, message),
    ),
    realtimeClient.subscribe('dm.read', applyRead),
    realtimeClient.subscribe('thread.updated', ({ threadId }) => {
      refreshThread(threadId);
      // A reveal appends a transcript, and the partner's account deletion erases messages.
      void restartQueries(threadKeys.history(threadId));
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
