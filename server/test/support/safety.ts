import type { z } from 'zod';
import type {
  queuedReportSchema,
  ReportAction,
  reportDetailSchema,
} from '../../src/modules/moderation/schemas.js';
import type { blockSchema, ReportInput } from '../../src/modules/safety/schemas.js';
import { createMember, type TestMember } from './members.js';
import type { TestServer } from './test-server.js';
import type { Page } from './threads.js';

export type QueuedReport = z.infer<typeof queuedReportSchema>;
type ReportDetail = z.infer<typeof reportDetailSchema>;
type ReportFields = Pick<ReportInput, 'targetType' | 'targetId'> & Partial<ReportInput>;

export function createModerator(server: TestServer) {
  return createMember(server, { role: 'moderator' });
}

export function submitReport(reporter: TestMember, fields: ReportFields) {
  return reporter.post('/reports', { reason: 'harassment', ...fields });
}

/** Files a report and returns its id, which the API does not tell the reporter. */
export async function createReport(server: TestServer, reporter: TestMember, fields: ReportFields) {
  server.clock.advance(1);
  const { status, body } = await submitReport(reporter, fields);
  if (status !== 204) throw new Error(`POST /reports answered ${status}: ${body.message}`);
  const { id } = await server.context.db
    .selectFrom('reports')
    .select('id')
    .where('reporterId', '=', reporter.id)
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  return id;
}

/** Has a new member report `user`. */
export async function createUserReport(
  server: TestServer,
  user: { id: string },
  fields: Partial<ReportInput> = {},
) {
  const reporter = await createMember(server);
  return createReport(server, reporter, { targetType: 'user', targetId: user.id, ...fields });
}

export async function getReport(moderator: TestMember, reportId: string) {
  return (await moderator.get<ReportDetail>(`/moderation/reports/${reportId}`)).body;
}

export function resolveReport(moderator: TestMember, reportId: string, action: ReportAction) {
  return moderator.post(`/moderation/reports/${reportId}/resolution`, { action });
}

/** Suspends `user` through a report and a moderator's action. */
export async function suspendMember(
  server: TestServer,
  user: { id: string },
  action: ReportAction = 'suspendTemporarily',
): Promise<void> {
  await resolveReport(await createModerator(server), await createUserReport(server, user), action);
}

export async function listBlocks(member: TestMember) {
  return (await member.get<Page<z.infer<typeof blockSchema>>>('/me/blocks')).body.items;
}

/** Follows `nextCursor` through a list and returns the items of all pages. */
export async function listAllItems<Item>(member: TestMember, path: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const query: string = cursor ? `?cursor=${cursor}` : '';
    const { body } = await member.get<Page<Item>>(`${path}${query}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
