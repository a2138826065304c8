import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import {
  insertMembers,
  insertSessionPairs,
  insertThreadPairs,
  type BenchPair,
} from '../../bench/support/population.js';
import { createApiClient } from '../../dev/api-client.js';
import { addSeconds } from '../../src/clock.js';
import type { Cluster } from './cluster.js';
import { startReconnectingClient, type ReconnectingClient } from './reconnecting-client.js';

const PAIR_COUNT = 20;
const SEARCHER_COUNT = 60;
const DEADLINE_GROUP_COUNT = 12;
const DEADLINE_SPACING_SECONDS = 0.5;
const MESSAGES_BETWEEN_FAULTS = 10;
const FAULT_COUNT = Number(process.env.FAULT_COUNT ?? 2);
export const WAIT_OPTIONS = { timeout: 60_000, interval: 100 };

/** The users of a pair start on different processes. */
function startClients({ urls }: Cluster, pairs: readonly BenchPair[]): ReconnectingClient[] {
  return pairs.flatMap((pair) => [
    startReconnectingClient(urls, pair, pair.users[0]),
    startReconnectingClient(urls.toReversed(), pair, pair.users[1]),
  ]);
}

/** Sessions whose `endsAt` times are spread over the period of the faults. */
async function insertExpiringSessions({ db }: Cluster): Promise<string[]> {
  const pairs: BenchPair[] = [];
  for (let index = 1; index <= DEADLINE_GROUP_COUNT; index++) {
    pairs.push(
      ...(await insertSessionPairs(
        db,
        10,
        addSeconds(new Date(), index * DEADLINE_SPACING_SECONDS),
      )),
    );
  }
  return pairs.map((pair) => pair.conversationId);
}

/** Members who keep tapping the orb on both processes, until `signal` aborts. */
async function runSearchers({ db, urls }: Cluster, signal: AbortSignal): Promise<string[]> {
  const searchers = await insertMembers(db, SEARCHER_COUNT);
  const searcherIds = searchers.map((searcher) => searcher.id);
  await sql`
    insert into user_interests
    select unnest(${searcherIds}::uuid[]), id, now() from (select id from interests limit 3) as shared
  `.execute(db);
  await Promise.all(
    searchers.map(async ({ token }) => {
      while (!signal.aborted) {
        await Promise.allSettled(
          urls.map((url) => createApiClient(url, token).post('/match-requests')),
        );
        await delay(1000);
      }
    }),
  );
  return searcherIds;
}

async function waitForProgress(clients: readonly ReconnectingClient[]): Promise<void> {
  const targetCounts = clients.map(
    (client) => client.acknowledgedSequences.length + MESSAGES_BETWEEN_FAULTS,
  );
  await vi.waitFor(() => {
    clients.forEach((client, index) =>
      expect(client.acknowledgedSequences.length).toBeGreaterThanOrEqual(targetCounts[index] ?? 0),
    );
  }, WAIT_OPTIONS);
}

export type Scenario = Awaited<ReturnType<typeof runScenario>>;

/** Chats, searches and lets deadlines pass while `injectFault` runs FAULT_COUNT times. */
export async function runScenario(
  cluster: Cluster,
  injectFault: (cluster: Cluster) => Promise<unknown>,
) {
  const clients = startClients(cluster, [
    ...(await insertSessionPairs(cluster.db, PAIR_COUNT, addSeconds(new Date(), 900))),
    ...(await insertThreadPairs(cluster.db, PAIR_COUNT)),
  ]);
  const searchController = new AbortController();
  const searchersFinished = runSearchers(cluster, searchController.signal);
  await waitForProgress(clients);
  const expiringSessionIds = await insertExpiringSessions(cluster);

  for (let index = 0; index < FAULT_COUNT; index++) {
    await injectFault(cluster);
    await waitForProgress(clients);
  }

  searchController.abort();
  clients.forEach((client) => client.stopSending());
  await vi.waitUntil(() => clients.every((client) => client.isIdle()), WAIT_OPTIONS);
  return { clients, expiringSessionIds, searcherIds: await searchersFinished };
}
