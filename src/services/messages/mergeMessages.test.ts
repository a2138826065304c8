import fc from 'fast-check';
import {
  buildIcebreakerMessage,
  buildTextMessage,
  buildTextMessages,
} from '../../../test/support/chatFactories';
import type { Schemas } from '../api/types';
import { hasSequenceGap, mergeMessages } from './mergeMessages';

const SEED = 20_270_111;

test('orders repeated and reordered messages by sequence', () => {
  const messages = buildTextMessages(1, 12);
  const arrivals = fc.shuffledSubarray([...messages, ...messages], {
    minLength: 2 * messages.length,
  });
  fc.assert(
    fc.property(arrivals, (arrivedMessages) => {
      const merged = arrivedMessages.reduce<Schemas['Message'][]>(
        (current, message) => mergeMessages(current, [message]),
        [],
      );
      expect(merged).toEqual(messages);
    }),
    { seed: SEED },
  );
});

test('keeps the identity of a message that arrives again unchanged', () => {
  const known = buildTextMessage(1);
  expect(mergeMessages([known], [buildTextMessage(1)])[0]).toBe(known);
});

test('does not restore an unsent message from a late copy', () => {
  const unsent = buildTextMessage(1, { body: null, isUnsent: true });
  expect(mergeMessages([unsent], [buildTextMessage(1)])).toEqual([unsent]);
});

test('does not lose ice-breaker answers to a late copy', () => {
  const answered = buildIcebreakerMessage({ me: false, partner: true });
  const late = buildIcebreakerMessage({ me: null, partner: null });
  expect(mergeMessages([answered], [late])).toEqual([answered]);
});

test.each([
  [[], false],
  [[4, 5, 6], false],
  [[4, 6], true],
])('reports a gap in the sequences %j as %s', (sequences, expected) => {
  expect(hasSequenceGap(sequences.map((sequence) => buildTextMessage(sequence)))).toBe(expected);
});
