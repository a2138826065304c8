import type { Context } from '../../src/context.js';
import { createMemberAccount } from '../members.js';
import { TEST_LOGINS } from './test-logins.js';

/** Fills a database that has no users yet. */
export async function seedDatabase(context: Context): Promise<void> {
  const existingUser = await context.db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (existingUser) return;
  for (const login of TEST_LOGINS) await createMemberAccount(context, login);
}
