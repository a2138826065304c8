import type { Context } from '../../context.js';
import { catalogInterests } from './catalog.js';

export async function listCatalog({ db }: Context) {
  const rows = await db.selectFrom('interests').select(['id', 'memberCount']).execute();
  const memberCounts = new Map(rows.map((row) => [row.id, row.memberCount]));
  return catalogInterests.map((interest) => ({
    ...interest,
    memberCount: memberCounts.get(interest.id) ?? 0,
  }));
}
