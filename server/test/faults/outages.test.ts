import { sql } from 'kysely';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { isAnyOf } from '../../src/db/expressions.js';
import { startCluster, type Cluster } from './cluster.js';
import { runScenario, WAIT_OPTIONS, type Scenario } from './scenario.js';

const faults: Record<string, (cluster: Cluster) => Promise<unknown>> = {
  'a process is killed': (cluster) => cluster.restartFirstServer('SIGKILL'),
  'database connections are terminated': (cluster) => cluster.terminateDatabaseConnections(),
  'a process restarts gracefully': async (cluster) =>
    expect(await cluster.restartFirstServer('SIGTERM')).toBe(0),
};

describe.each(Object.entries(faults))('when %s', (_description, injectFault) => {
  let cluster: Cluster;
  let scenario: Scenario;

  beforeAll(async () => {
    cluster = await startCluster();
    return () => cluster.stop();
  });

  beforeAll(async () => {
    scenario = await runScenario(cluster, injectFault);
    return () => Promise.all(scenario.clients.map((client) => client.stop()));
  });

  function listStoredMessages(conversationId: string) {
    return cluster.db
      .selectFrom('messages')
      .select(['sequence', 'senderId', 'body'])
      .where('conversationId', '=', conversationId)
      .orderBy('sequence')
      .execute();
  }

  it('makes clients reconnect', () => {
    expect(scenario.clients.some((client) => client.getConnectionCount() > 1)).toBe(true);
  });

  it('stores each acknowledged message once, in sending order', async () => {
    for (const { pair, user, acknowledgedSequences } of scenario.clients) {
      const stored = await listStoredMessages(pair.conversationId);
      expect(stored.filter((message) => message.senderId === user.id)).toEqual(
        acknowledgedSequences.map((sequence, index) => ({
          sequence,
          senderId: user.id,
          body: `Message ${index}`,
        })),
      );
    }
  });

  it('gets every message to both users, with no gap in the sequence', async () => {
    for (const { pair, knownSequences } of scenario.clients) {
      const stored = await listStoredMessages(pair.conversationId);
      const expectedSequences = new Set(stored.map((_, index) => index + 1));
      await vi.waitFor(() => expect(knownSequences).toEqual(expectedSequences), 5000);
    }
  });

  it('puts each searcher in exactly one session', async () => {
    await vi.waitFor(async () => {
      const participants = await cluster.db
        .selectFrom('sessionParticipants')
        .select('userId')
        .where(isAnyOf('userId', scenario.searcherIds))
        .execute();
      expect(participants.map(({ userId }) => userId).sort()).toEqual(
        scenario.searcherIds.toSorted(),
      );
    }, WAIT_OPTIONS);
  });

  it('applies each deadline once', async () => {
    await vi.waitFor(async () => {
      const { rows } = await sql<{ states: string[] }>`
        select array_agg(state::text order by position) as states from session_transitions
        where ${isAnyOf('sessionId', scenario.expiringSessionIds)} group by session_id
      `.execute(cluster.db);
      expect(rows).toEqual(
        scenario.expiringSessionIds.map(() => ({ states: ['active', 'revealPending'] })),
      );
    }, WAIT_OPTIONS);
  });
});
