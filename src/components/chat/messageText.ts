import type { Schemas } from '../../services/api/types';
import { formatDuration } from '../../utils/time';
import type { BubbleSource } from './chatRows';

/** Also stands for a message that a moderator or an account deletion removed. */
export const REMOVED_MESSAGE_TEXT = 'Message removed';

const MEDIA_LABELS = { photo: 'Photo', video: 'Video', voice: 'Voice note' } as const;

type MessageSummary = Pick<Schemas['ReplyPreview'], 'body' | 'mediaType' | 'isUnsent'>;

/** The one-line form of a message, for a quote, a preview or a screen reader. */
export function summarizeMessage({ body, mediaType, isUnsent }: MessageSummary): string {
  if (isUnsent) return REMOVED_MESSAGE_TEXT;
  return body ?? (mediaType ? MEDIA_LABELS[mediaType] : '');
}

/** Like `summarizeMessage`, for a whole message or an outbox entry. */
export function summarizeContent({ body, media }: BubbleSource): string {
  if (body === null && media?.durationSec)
    return `${MEDIA_LABELS[media.type]} · ${formatDuration(media.durationSec)}`;
  return summarizeMessage({
    body,
    mediaType: media?.type ?? null,
    isUnsent: body === null && media === null,
  });
}

export function toReplyPreview(message: Schemas['TextMessage']): Schemas['ReplyPreview'] {
  const { id, sequence, sender, body, media, isUnsent } = message;
  return { id, sequence, sender, body, mediaType: media?.type ?? null, isUnsent };
}
