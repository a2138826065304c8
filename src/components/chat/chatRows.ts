import { minutesToMilliseconds } from 'date-fns';
import type { Schemas } from '../../services/api/types';
import type { OutboxEntry } from '../../services/outbox/outboxStore';

const GROUP_INTERVAL_MS = minutesToMilliseconds(5);
const SEPARATOR_INTERVAL_MS = minutesToMilliseconds(60);

/** A stored message, or the local echo of one that the server has not confirmed. */
export type BubbleSource = Schemas['TextMessage'] | OutboxEntry;

/** Holds only primitives and stable references, so that a shallow comparison finds every change. */
export interface BubbleRow {
  type: 'bubble';
  id: string;
  source: BubbleSource;
  joinsPrevious: boolean;
  joinsNext: boolean;
  /** The number of consecutive removed messages that the row stands for; 0 for any other. */
  removedCount: number;
  /** Set on the newest bubble when it is the user's own. */
  receiptText: string | null;
}

export type ChatRow =
  | BubbleRow
  | { type: 'icebreaker'; id: string; source: Schemas['IcebreakerMessage'] }
  | { type: 'reveal'; id: string; source: Schemas['RevealMessage'] }
  | { type: 'time'; id: string; time: string }
  | { type: 'header' | 'unread' | 'typing'; id: string };

export interface RowOptions {
  hasTimeSeparators: boolean;
  /** While older messages exist, it is unknown whether the first message begins a day. */
  hasOlder: boolean;
  hasNewer: boolean;
  /** The unread divider goes above the message with this sequence. */
  firstUnreadSequence: number | null;
  /** The partner's read receipt. */
  readSequence: number | null;
  readText: string;
}

export function isStoredMessage<Message extends Schemas['Message']>(
  source: Message | OutboxEntry,
): source is Message {
  return 'sequence' in source;
}

export function getSender(source: BubbleSource): Schemas['Participant'] {
  return isStoredMessage(source) ? source.sender : 'me';
}

export function getRowSequence(row: ChatRow): number | null {
  return 'source' in row && isStoredMessage(row.source) ? row.source.sequence : null;
}

function createRow(source: Schemas['Message'] | OutboxEntry): ChatRow {
  const layout = { joinsPrevious: false, joinsNext: false, removedCount: 0, receiptText: null };
  if (!isStoredMessage(source)) {
    return { type: 'bubble', id: source.clientMessageId, source, ...layout };
  }
  switch (source.kind) {
    case 'text':
      // An echo and its stored message share an id, so the acknowledgement remounts nothing.
      return {
        type: 'bubble',
        id: source.clientMessageId ?? source.id,
        source,
        ...layout,
        removedCount: source.isUnsent ? 1 : 0,
      };
    case 'icebreaker':
      return { type: 'icebreaker', id: source.id, source };
    case 'reveal':
      return { type: 'reveal', id: source.id, source };
  }
}

function getReceiptText(source: BubbleSource, { readSequence, readText }: RowOptions) {
  if (!isStoredMessage(source)) return source.delivery.status === 'sent' ? 'Sent' : null;
  if (source.sender !== 'me' || source.isUnsent) return null;
  return readSequence !== null && readSequence >= source.sequence ? readText : 'Sent';
}

/** Groups `row` with the `previous` one, the last of `rows`. If both are removed, `row` replaces it. */
function joinBubbles(rows: ChatRow[], previous: BubbleRow, row: BubbleRow, elapsedMs: number) {
  if (getSender(previous.source) !== getSender(row.source)) return;
  if (previous.removedCount > 0 && row.removedCount > 0) {
    row.removedCount += previous.removedCount;
    rows.pop();
  } else if (elapsedMs < GROUP_INTERVAL_MS) {
    previous.joinsNext = true;
    row.joinsPrevious = true;
  }
}

/** Lays out the ascending `messages`, followed by the outbox entries that they do not contain. */
export function buildChatRows(
  messages: readonly Schemas['Message'][],
  entries: readonly OutboxEntry[],
  options: RowOptions,
): ChatRow[] {
  const storedIds = new Set(
    messages.map((message) => (message.kind === 'text' ? message.clientMessageId : null)),
  );
  const echoes = entries.filter((entry) => !storedIds.has(entry.clientMessageId));
  const rows: ChatRow[] = [];
  let previousDate: Date | undefined;
  let newestBubble: BubbleRow | undefined;

  for (const source of [...messages, ...echoes]) {
    const row = createRow(source);
    const date = new Date(source.sentAt);
    const elapsedMs = date.getTime() - (previousDate?.getTime() ?? 0);
    const beginsPeriod = previousDate
      ? elapsedMs >= SEPARATOR_INTERVAL_MS || date.getDate() !== previousDate.getDate()
      : !options.hasOlder;
    previousDate = date;

    if (options.hasTimeSeparators && beginsPeriod) {
      rows.push({ type: 'time', id: `time-${row.id}`, time: source.sentAt });
    }
    if (isStoredMessage(source) && source.sequence === options.firstUnreadSequence) {
      rows.push({ type: 'unread', id: 'unread' });
    }
    if (row.type === 'bubble') {
      if (newestBubble && newestBubble === rows.at(-1))
        joinBubbles(rows, newestBubble, row, elapsedMs);
      newestBubble = row;
    }
    rows.push(row);
  }

  if (newestBubble && !options.hasNewer)
    newestBubble.receiptText = getReceiptText(newestBubble.source, options);
  return rows;
}
