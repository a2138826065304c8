import type { Schemas } from '../../services/api/types';

export interface Agreement {
  id: string;
  question: string;
  answer: boolean;
}

/** Returns the ice-breakers that both participants answered alike, oldest first. */
export function getAgreements(messages: readonly Schemas['Message'][]): Agreement[] {
  return messages.flatMap((message) => {
    if (message.kind !== 'icebreaker') return [];
    const { me, partner } = message.answers;
    return me !== null && me === partner
      ? [{ id: message.id, question: message.question, answer: me }]
      : [];
  });
}

/** The number on the card: shared interests plus ice-breakers answered alike. */
export function countThingsInCommon({ sharedInterests, messages }: Schemas['Session']): number {
  return sharedInterests.length + getAgreements(messages).length;
}

export function formatSharedInterests(interestCount: number): string {
  return interestCount === 1 ? 'this interest' : `these ${interestCount} interests`;
}
