import { sql } from 'kysely';
import type { Context } from '../../context.js';
import { createNotFoundError } from '../../errors.js';
import { decodeCursor, toPage, type Keyset } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { loadMediaRefs } from '../media/refs.js';
import { loadPersons } from '../people/person.js';
import {
  listAvailableActions,
  selectReviewableReports,
  toReportSummary,
  type ReportRow,
} from './queries.js';

const EXCERPT_LENGTH = 200;
const OTHER_REPORT_MAX_COUNT = 20;

const isLowPriority = sql<boolean>`(reports.reason <> 'minor')`;

/** The cursor's report supplies the priority. If it has been erased, the page repeats from `minor`. */
function isAfterKeyset(keyset: Keyset | undefined) {
  if (!keyset) return sql<boolean>`true`;
  return sql<boolean>`(${isLowPriority}, reports.created_at, reports.id) > (
    coalesce((select ${isLowPriority} from reports where id = ${keyset.id}), false),
    ${keyset.time}, ${keyset.id}
  )`;
}

/** Open reports: `minor` first, then the longest waiting. */
export async function listQueue(context: Context, moderatorId: string, cursor: string | undefined) {
  const reports = await selectReviewableReports(context.db, moderatorId)
    .select([
      sql<string | null>`(
        select left(body, ${EXCERPT_LENGTH}) from report_evidence
        where report_id = reports.id and author_id = reports.target_user_id and body <> ''
          and (is_target or reports.target_type = 'session')
        order by position desc limit 1
      )`.as('excerpt'),
      sql<number>`(
        select count(*)::integer from reports as other
        where other.target_user_id = reports.target_user_id
          and (other.reporter_id <> ${moderatorId} or other.target_type <> 'session')
      )`.as('reportCount'),
    ])
    .where('state', '=', sql.lit('open' as const))
    .where(isAfterKeyset(decodeCursor(cursor)))
    .orderBy(isLowPriority)
    .orderBy('reports.createdAt')
    .orderBy('reports.id')
    .limit(LIMITS.pageSize + 1)
    .execute();
  const { rows, nextCursor } = toPage(reports, LIMITS.pageSize, ({ createdAt, id }) => ({
    time: createdAt,
    id,
  }));
  const userIds = rows.map((row) => row.targetUserId);
  const getPerson = await loadPersons(context, moderatorId, userIds, 'public');
  const items = rows.map((row) => ({
    ...toReportSummary(row),
    reportedPerson: getPerson(row.targetUserId),
    excerpt: row.excerpt,
    reportCount: row.reportCount,
  }));
  return { items, nextCursor };
}

async function loadEvidence(context: Context, report: ReportRow) {
  const rows = await context.db
    .selectFrom('reportEvidence')
    .selectAll()
    .where('reportId', '=', report.id)
    .orderBy('position')
    .execute();
  const mediaKeys = rows.flatMap((row) => row.mediaKeys);
  const mediaRefs = await loadMediaRefs(context, context.db, mediaKeys);
  const getAuthor = (authorId: string) =>
    authorId === report.reporterId ? 'reporter' : 'reported';
  return rows.map(
    (row) =>
      ({
        ...row,
        author: row.authorId === null ? null : getAuthor(row.authorId),
        media: row.mediaKeys.flatMap((key) => mediaRefs.get(key) ?? []),
        createdAt: row.createdAt.toISOString(),
      }) as const,
  );
}

export async function getReportDetail(context: Context, moderatorId: string, reportId: string) {
  const reviewableReports = selectReviewableReports(context.db, moderatorId);
  const report = await reviewableReports
    .where('reports.id', '=', reportId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const [getPerson, evidence, otherReports] = await Promise.all([
    loadPersons(context, moderatorId, [report.targetUserId], 'public'),
    loadEvidence(context, report),
    reviewableReports
      .where('reports.targetUserId', '=', report.targetUserId)
      .where('reports.id', '!=', reportId)
      .orderBy('reports.createdAt', 'desc')
      .limit(OTHER_REPORT_MAX_COUNT)
      .execute(),
  ]);
  return {
    ...toReportSummary(report),
    reportedPerson: getPerson(report.targetUserId),
    isSuspended: report.targetStatus === 'suspended',
    availableActions: listAvailableActions(report),
    evidence,
    otherReports: otherReports.map(toReportSummary),
  };
}
