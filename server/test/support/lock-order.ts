import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import type { Transaction } from '../../src/db/database.js';
import type { TestServer } from './test-server.js';

function waitUntilBlocked({ context }: TestServer, expectedCount: number) {
  return vi.waitFor(
    async () => {
      const { rows } = await sql`
        select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
      `.execute(context.db);
      expect(rows).toHaveLength(expectedCount);
    },
    { timeout: 10_000, interval: 5 },
  );
}

/**
 * Makes a race deterministic: holds a lock until each action, started in order, waits for it.
 * PostgreSQL then grants it in that order. `beforeRelease` runs while all of them wait.
 */
export async function runInLockOrder(
  server: TestServer,
  takeLock: (transaction: Transaction) => Promise<unknown>,
  actions: (() => Promise<unknown>)[],
  beforeRelease?: () => unknown,
): Promise<unknown[]> {
  const results: Promise<unknown>[] = [];
  await server.context.db.transaction().execute(async (transaction) => {
    await takeLock(transaction);
    for (const action of actions) {
      results.push(action());
      await waitUntilBlocked(server, results.length);
    }
    await beforeRelease?.();
  });
  return Promise.all(results);
}
