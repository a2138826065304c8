import type { Context } from '../../context.js';
import { lockUsers } from '../../db/locks.js';
import { applyBlock } from './blocks.js';
import { snapshotEvidence } from './evidence.js';
import type { ReportInput } from './schemas.js';
import { resolveTargetUserId } from './targets.js';

export function createReport(context: Context, reporterId: string, input: ReportInput) {
  const { targetType, targetId, reason, note, block } = input;
  const target = { type: targetType, id: targetId };
  return context.db.transaction().execute(async (transaction) => {
    const createdAt = context.clock.now();
    const targetUserId = await resolveTargetUserId(transaction, reporterId, target, createdAt);
    const users = await lockUsers(transaction, [reporterId, targetUserId]);
    // No evidence about a deleted user is kept. An error would tell that a past partner is gone.
    if (users.every((user) => user.status !== 'deleted')) {
      const report = await transaction
        .insertInto('reports')
        .values({
          reporterId,
          targetUserId,
          targetType,
          targetId,
          reason,
          note: note || null,
          createdAt,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      await snapshotEvidence(context, transaction, report);
    }
    if (block) await applyBlock(context, transaction, reporterId, targetUserId, target);
  });
}
