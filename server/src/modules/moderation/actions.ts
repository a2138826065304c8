import { addSeconds, SECONDS_PER_DAY } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockUsers } from '../../db/locks.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { applyProfileChanges } from '../account/service.js';
import { removePost } from '../posts/service.js';
import { eraseMessageContent } from '../threads/message-changes.js';
import { listAvailableActions, selectReviewableReports, type ReportRow } from './queries.js';
import type { ReportAction } from './schemas.js';
import { suspendUser } from './suspensions.js';

/** Removes a reported post or message, which also settles its other reports of the same reason. */
async function removePostOrMessage(transaction: Transaction, report: ReportRow): Promise<void> {
  const { targetType, targetId, targetUserId } = report;
  if (targetType === 'post') await removePost(transaction, targetId);
  else if (targetType === 'message') await eraseMessageContent(transaction, targetId);
  else return;

  await transaction
    .updateTable('reports')
    .set({ state: 'actioned' })
    .where('targetUserId', '=', targetUserId)
    .where('targetId', '=', targetId)
    .where('reason', '=', report.reason)
    .where('state', '=', 'open')
    .execute();
}

async function applyAction(
  context: Context,
  transaction: Transaction,
  report: ReportRow,
  action: ReportAction,
): Promise<void> {
  const { targetUserId, reason: suspensionReason } = report;
  switch (action) {
    case 'dismiss':
      return;
    case 'removeContent':
      return report.targetType === 'user'
        ? applyProfileChanges(context, transaction, targetUserId, { bio: '', photoKey: null })
        : removePostOrMessage(transaction, report);
    case 'suspendTemporarily':
    case 'suspendPermanently': {
      const suspendedUntil =
        action === 'suspendPermanently'
          ? null
          : addSeconds(context.clock.now(), LIMITS.suspensionDays * SECONDS_PER_DAY);
      await suspendUser(context, transaction, targetUserId, { suspensionReason, suspendedUntil });
      return removePostOrMessage(transaction, report);
    }
  }
}

/** The reported user's lock admits one moderator at a time, so a report gets one action. */
export function resolveReport(
  context: Context,
  moderatorId: string,
  reportId: string,
  action: ReportAction,
): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    const loadReport = () =>
      selectReviewableReports(transaction, moderatorId)
        .where('reports.id', '=', reportId)
        .executeTakeFirstOrThrow(createNotFoundError);
    const { targetUserId } = await loadReport();
    await lockUsers(transaction, [targetUserId]);
    const report = await loadReport();
    if (report.state !== 'open') {
      throw new ApiError('report_resolved', `The report is already ${report.state}.`);
    }
    if (!listAvailableActions(report).includes(action)) {
      throw new ApiError('invalid_input', `action: does not apply to a ${report.targetType}`);
    }

    await transaction
      .updateTable('reports')
      .set({ state: action === 'dismiss' ? 'dismissed' : 'actioned' })
      .where('id', '=', reportId)
      .execute();
    await transaction
      .insertInto('moderationActions')
      .values({ moderatorId, targetUserId, reportId, kind: action, createdAt: context.clock.now() })
      .execute();
    await applyAction(context, transaction, report, action);
  });
}
