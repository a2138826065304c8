import type { ApiErrorCode } from '../api/ApiError';
import type { Schemas } from '../api/types';
import { createPersistedStore } from '../createPersistedStore';
import { deleteLocalMedia, type LocalMedia } from '../media/localMedia';
import type { Conversation } from '../messages/conversation';

export type DeliveryState =
  { status: 'sending' | 'sent' } | { status: 'failed'; errorCode: ApiErrorCode };

export interface OutboxEntry {
  clientMessageId: string;
  conversation: Conversation;
  body: string | null;
  media: LocalMedia | null;
  /** Set once `media` is uploaded. */
  mediaKey: string | null;
  replyTo: Schemas['ReplyPreview'] | null;
  /** Server time at which the entry was queued. */
  sentAt: string;
  delivery: DeliveryState;
}

interface OutboxState {
  /** In the order of sending. */
  entries: OutboxEntry[];
}

/** Changed only by outbox.ts. Session messages are never written to the phone's storage. */
export const useOutboxStore = createPersistedStore<OutboxState>(
  'outbox',
  { entries: [] },
  ({ entries }) => ({
    entries: entries.filter(
      ({ conversation, delivery }) => 'threadId' in conversation && delivery.status !== 'sent',
    ),
  }),
);

export function findEntry(clientMessageId: string): OutboxEntry | undefined {
  return useOutboxStore
    .getState()
    .entries.find((entry) => entry.clientMessageId === clientMessageId);
}

/** Moves `entry` to the end of the outbox, adding it if it is new. */
export function appendEntry(entry: OutboxEntry): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: [...entries.filter((other) => other.clientMessageId !== entry.clientMessageId), entry],
  }));
}

export function updateEntry(clientMessageId: string, changes: Partial<OutboxEntry>): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.clientMessageId === clientMessageId ? { ...entry, ...changes } : entry,
    ),
  }));
}

/** Also deletes the files of the removed entries. */
export function removeEntries(isRemoved: (entry: OutboxEntry) => boolean): void {
  const { entries } = useOutboxStore.getState();
  useOutboxStore.setState({ entries: entries.filter((entry) => !isRemoved(entry)) });
  deleteLocalMedia(entries.filter(isRemoved).flatMap((entry) => entry.media ?? []));
}
