import { buildTextMessage } from '../../../test/support/chatFactories';
import { buildChatRows, type RowOptions } from './chatRows';

const OPTIONS: RowOptions = {
  hasTimeSeparators: true,
  hasOlder: false,
  hasNewer: false,
  firstUnreadSequence: null,
  readSequence: null,
  readText: 'Read',
};

function buildMessagesAt(...localTimes: string[]) {
  return localTimes.map((time, index) =>
    buildTextMessage(index + 1, { sentAt: new Date(time).toISOString() }),
  );
}

test('separates days, also across a few minutes around midnight', () => {
  const messages = buildMessagesAt('2027-01-04T23:58', '2027-01-04T23:59', '2027-01-05T00:01');
  expect(buildChatRows(messages, [], OPTIONS).map((row) => row.type)).toEqual([
    'time',
    'bubble',
    'bubble',
    'time',
    'bubble',
  ]);
});

test('puts no separator above the first message while older ones exist', () => {
  const rows = buildChatRows([buildTextMessage(51)], [], { ...OPTIONS, hasOlder: true });
  expect(rows.map((row) => row.type)).toEqual(['bubble']);
});

test('groups the messages that one sender wrote within minutes', () => {
  const messages = buildMessagesAt('2027-01-04T10:00', '2027-01-04T10:01', '2027-01-04T10:20');
  expect(buildChatRows(messages, [], { ...OPTIONS, hasTimeSeparators: false })).toMatchObject([
    { joinsPrevious: false, joinsNext: true },
    { joinsPrevious: true, joinsNext: false },
    { joinsPrevious: false, joinsNext: false },
  ]);
});

test('orders by sequence even when the times disagree', () => {
  const messages = buildMessagesAt('2027-01-04T10:05', '2027-01-04T10:04');
  const rows = buildChatRows(messages, [], { ...OPTIONS, hasTimeSeparators: false });
  expect(rows.map((row) => row.id)).toEqual(['message-1', 'message-2']);
});

test("collapses a run of one sender's removed messages into one row", () => {
  const messages = [1, 2, 3].map((sequence) =>
    buildTextMessage(sequence, { body: null, isUnsent: true }),
  );
  const rows = buildChatRows([...messages, buildTextMessage(4)], [], {
    ...OPTIONS,
    hasTimeSeparators: false,
  });
  expect(rows).toMatchObject([{ removedCount: 3 }, { removedCount: 0 }]);
});
