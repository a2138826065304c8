import type { Schemas } from '../../src/services/api/types';

type TextMessage = Schemas['TextMessage'];

export const THREAD_ID = 'thread-1';

const SENT_AT = new Date().toISOString();

export function buildTextMessage(
  sequence: number,
  overrides: Partial<TextMessage> = {},
): TextMessage {
  return {
    kind: 'text',
    id: `message-${sequence}`,
    sequence,
    sentAt: SENT_AT,
    sender: 'partner',
    clientMessageId: null,
    body: `Message ${sequence}`,
    media: null,
    replyTo: null,
    reactions: { me: null, partner: null },
    isUnsent: false,
    ...overrides,
  };
}

/** The messages with the sequences from `first` to `last`, ascending. */
export function buildTextMessages(first: number, last: number): TextMessage[] {
  return Array.from({ length: last - first + 1 }, (_, index) => buildTextMessage(first + index));
}

export function buildIcebreakerMessage(
  answers: Schemas['IcebreakerMessage']['answers'],
): Schemas['IcebreakerMessage'] {
  return {
    kind: 'icebreaker',
    id: 'icebreaker-message',
    sequence: 1,
    sentAt: SENT_AT,
    icebreakerId: 'icebreaker-1',
    question: 'Would you go to a jazz club alone?',
    interest: null,
    position: 1,
    answers,
  };
}

export function buildThread({
  name = 'Theo Lindqvist',
  ...overrides
}: Partial<Schemas['Thread']> & { name?: string } = {}): Schemas['Thread'] {
  const id = overrides.id ?? THREAD_ID;
  return {
    id,
    origin: 'follow',
    state: 'open',
    partner: { id: `partner-of-${id}`, appearance: 'named', name, photo: null },
    myHandle: null,
    sessionId: null,
    sharedInterestCount: null,
    lastMessage: buildTextMessage(1),
    lastMessageAt: SENT_AT,
    lastSequence: 1,
    lastReadSequence: 1,
    partnerReadSequence: null,
    partnerReadAt: null,
    unreadCount: 0,
    isRequest: false,
    isMarkedUnread: false,
    isMuted: false,
    ...overrides,
  };
}
