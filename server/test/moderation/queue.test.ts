import { beforeEach, expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { findOldestOpenReportTime } from '../../src/modules/moderation/queries.js';
import { createMember } from '../support/members.js';
import {
  createModerator,
  createReport,
  createUserReport,
  getReport,
  listAllItems,
  resolveReport,
  type QueuedReport,
} from '../support/safety.js';
import { setUpTestServer } from '../support/test-server.js';

const server = await setUpTestServer();
const moderator = await createModerator(server);
const listQueue = () => listAllItems<QueuedReport>(moderator, '/moderation/reports');

beforeEach(async () => {
  await server.context.db.deleteFrom('reports').execute();
});

it('lists reports about minors first, then the oldest, across pages', async () => {
  const { id: targetId } = await createMember(server);
  const idsByReason = { spam: [] as string[], minor: [] as string[] };
  for (const reason of ['spam', 'minor'] as const) {
    const reporter = await createMember(server);
    for (let index = 0; index <= LIMITS.pageSize; index++) {
      const fields = { targetType: 'user', targetId, reason } as const;
      idsByReason[reason].push(await createReport(server, reporter, fields));
    }
  }

  const reportIds = (await listQueue()).map((report) => report.id);

  expect(reportIds).toEqual([...idsByReason.minor, ...idsByReason.spam]);
});

it('lists only open reports, with an excerpt and the count of all reports on the user', async () => {
  const member = await createMember(server, { bio: 'Cheap followers' });
  await resolveReport(moderator, await createUserReport(server, member), 'dismiss');
  const id = await createUserReport(server, member);

  expect(await listQueue()).toMatchObject([{ id, excerpt: 'Cheap followers', reportCount: 2 }]);
});

it('shows earlier reports on the same user with their outcome', async () => {
  const member = await createMember(server);
  const earlierId = await createUserReport(server, member, { reason: 'spam' });
  await resolveReport(moderator, earlierId, 'dismiss');

  const report = await getReport(moderator, await createUserReport(server, member));

  expect(report.otherReports).toMatchObject([{ id: earlierId, reason: 'spam', action: 'dismiss' }]);
});

it('hides a report from the moderator whom it is about', async () => {
  const reportId = await createUserReport(server, moderator);

  expect(await listQueue()).toEqual([]);
  expect((await getReport(moderator, reportId)).code).toBe('not_found');
  expect((await resolveReport(moderator, reportId, 'dismiss')).status).toBe(404);
});

it('hides the reports on a user as soon as the account is deleted', async () => {
  const member = await createMember(server);
  await createUserReport(server, member);

  await member.delete('/me');

  expect(await listQueue()).toEqual([]);
});

it('finds the time of the oldest open report', async () => {
  const member = await createMember(server);
  await resolveReport(moderator, await createUserReport(server, member), 'dismiss');
  await createUserReport(server, member);
  const expectedTime = server.clock.now();
  await createUserReport(server, member);

  expect(await findOldestOpenReportTime(server.context.db)).toEqual(expectedTime);
});
