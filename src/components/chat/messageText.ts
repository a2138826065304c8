import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import type { Schemas } from '../../services/api/types';
import { getServerNow } from '../../services/realtime/serverClock';
import { formatDuration } from '../../utils/formatDuration';
import type { BubbleSource } from './chatRows';

/** Also stands for a message that a moderator or an account deletion removed. */
export const REMOVED_MESSAGE_TEXT = 'Message removed';

const WEEK_DAY_COUNT = 7;
const MEDIA_LABELS = { photo: 'Photo', video: 'Video', voice: 'Voice note' } as const;

/** In the phone's own 12-hour or 24-hour format. */
const clockFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatClockTime(time: string): string {
  return clockFormat.format(new Date(time));
}

/** For example "Today 20:14", "Tuesday 09:05" or "4 Jan 18:30". */
export function formatDayAndTime(time: string): string {
  const now = getServerNow();
  const dayCount = differenceInCalendarDays(now, time);
  const datePattern = isSameYear(now, time) ? 'd MMM' : 'd MMM yyyy';
  const day =
    ['Today', 'Yesterday'][Math.max(dayCount, 0)] ??
    format(time, dayCount < WEEK_DAY_COUNT ? 'EEEE' : datePattern);
  return `${day} ${formatClockTime(time)}`;
}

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
