import { once } from 'node:events';
import { afterAll, expect, it, vi } from 'vitest';
import { connectToQuindi, createMessageFrame } from '../../bench/support/chat-clients.js';
import { insertThreadPairs } from '../../bench/support/population.js';
import { startCluster } from './cluster.js';
import { WAIT_OPTIONS } from './scenario.js';

const MESSAGE_COUNT = 10_000;
const MESSAGES_IN_FLIGHT = 20;
const BODY = '語'.repeat(2000);
const SENT_BYTES = MESSAGE_COUNT * Buffer.byteLength(BODY);

const cluster = await startCluster();
afterAll(() => cluster.stop());

const [pair] = await insertThreadPairs(cluster.db, 1);
if (!pair) throw new Error('insertThreadPairs returned no pair.');
const [senderServer, readerServer] = cluster.servers;

let receivedCount = 0;
const reader = await connectToQuindi(readerServer.url, pair.users[1], () => receivedCount++);
reader.pause();
const statisticsBefore = await readerServer.getStatistics({ collectsGarbage: true });

let sentCount = 0;
let acknowledgedCount = 0;
const sendNextMessage = () => sender.send(createMessageFrame(pair, String(sentCount++), BODY));
const sender = await connectToQuindi(senderServer.url, pair.users[0], (event) => {
  if (event.type !== 'message.ack') return;
  acknowledgedCount += 1;
  if (sentCount < MESSAGE_COUNT) sendNextMessage();
});
Array.from({ length: MESSAGES_IN_FLIGHT }, sendNextMessage);
await vi.waitUntil(() => acknowledgedCount === MESSAGE_COUNT, WAIT_OPTIONS);

it('does not keep the messages of a client that never reads in memory', async () => {
  const statistics = await readerServer.getStatistics({ collectsGarbage: true });
  expect(statistics.liveBytes - statisticsBefore.liveBytes).toBeLessThan(SENT_BYTES / 4);
});

it('disconnects a client that never reads', async () => {
  reader.resume();
  await once(reader, 'close');
  expect(receivedCount).toBeLessThan(MESSAGE_COUNT);
});
