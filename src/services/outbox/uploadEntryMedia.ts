import { create } from 'zustand';
import { uploadMedia } from '../api/media';
import { type OutboxEntry, updateEntry } from './outboxStore';

/** The sent fraction by `clientMessageId`. It is apart from the entries, which are persisted. */
export const useUploadProgressStore = create<Partial<Record<string, number>>>(() => ({}));

/** Returns `entry` with its `mediaKey`, which is saved so that a later attempt uploads nothing. */
export async function uploadEntryMedia(entry: OutboxEntry, signal: AbortSignal) {
  const { clientMessageId, media } = entry;
  if (media === null) return entry;
  try {
    const { key: mediaKey } = await uploadMedia(media, {
      signal,
      onProgress: (progress) => useUploadProgressStore.setState({ [clientMessageId]: progress }),
    });
    updateEntry(clientMessageId, { mediaKey });
    return { ...entry, mediaKey };
  } finally {
    useUploadProgressStore.setState(({ [clientMessageId]: _progress, ...others }) => others, true);
  }
}
