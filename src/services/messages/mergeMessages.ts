import { replaceEqualDeep } from '@tanstack/react-query';
import type { Schemas } from '../api/types';

type Message = Schemas['Message'];

/** Answers and unsending are final, so a repeated or late copy must not undo them. */
function reconcileCopies(known: Message, incoming: Message): Message {
  if (known.kind === 'text' && known.isUnsent) return known;
  if (known.kind !== 'icebreaker' || incoming.kind !== 'icebreaker') return incoming;
  const answers = {
    me: incoming.answers.me ?? known.answers.me,
    partner: incoming.answers.partner ?? known.answers.partner,
  };
  return { ...incoming, answers };
}

/** Returns both lists as one, ascending by sequence. An unchanged message keeps its identity. */
export function mergeMessages(current: readonly Message[], incoming: readonly Message[]) {
  const messagesBySequence = new Map(current.map((message) => [message.sequence, message]));
  for (const message of incoming) {
    const known = messagesBySequence.get(message.sequence);
    messagesBySequence.set(
      message.sequence,
      known ? replaceEqualDeep(known, reconcileCopies(known, message)) : message,
    );
  }
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Whether a sequence is missing between the first and the last of the ascending `messages`. */
export function hasSequenceGap(messages: readonly Message[]): boolean {
  const [first, last] = [messages.at(0), messages.at(-1)];
  return first !== undefined && last !== undefined
    ? last.sequence - first.sequence >= messages.length
    : false;
}
