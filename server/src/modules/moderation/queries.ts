import type { Database } from '../../db/database.js';
import type { ReportState, ReportTargetType } from '../../db/schema.generated.js';
import { reportActionSchema, type ReportAction } from './schemas.js';

/**
 * The reports that a moderator may see and resolve. That excludes reports about them, and their
 * own session reports, which would show them who their anonymous partner was.
 */
export function selectReviewableReports(db: Database, moderatorId: string) {
  return db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.targetUserId')
    .leftJoin('moderationActions', 'moderationActions.reportId', 'reports.id')
    .selectAll('reports')
    .select(['moderationActions.kind as action', 'users.status as targetStatus'])
    .where('users.status', '!=', 'deleted')
    .where('reports.targetUserId', '!=', moderatorId)
    .where((eb) => eb('reporterId', '!=', moderatorId).or('targetType', '!=', 'session'));
}

export type ReportRow = Awaited<
  ReturnType<ReturnType<typeof selectReviewableReports>['executeTakeFirstOrThrow']>
>;

export function toReportSummary(report: ReportRow) {
  const { id, targetType, reason, note, state, action, createdAt } = report;
  return {
    id,
    targetType,
    reason,
    note,
    state,
    action: reportActionSchema.nullable().parse(action),
    createdAt: createdAt.toISOString(),
  };
}

/** A session has no content to remove: its transcript is hidden when it ends. */
export function listAvailableActions(report: {
  state: ReportState;
  targetType: ReportTargetType;
}): ReportAction[] {
  if (report.state !== 'open') return [];
  return reportActionSchema.options.filter(
    (action) => action !== 'removeContent' || report.targetType !== 'session',
  );
}

export async function findOldestOpenReportTime(db: Database): Promise<Date | null> {
  const { createdAt } = await db
    .selectFrom('reports')
    .select((eb) => eb.fn.min<Date | null>('createdAt').as('createdAt'))
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  return createdAt;
}
