import type { Insertable, Selectable } from 'kysely';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import type { ReportEvidence, Reports } from '../../db/schema.generated.js';
import type { MessageRow } from '../messages/views.js';
import { loadPersons } from '../people/person.js';

const PRECEDING_MESSAGE_COUNT = 20;
const FOLLOWING_MESSAGE_COUNT = 5;
const TRANSCRIPT_MAX_MESSAGE_COUNT = 500;

type Report = Selectable<Reports>;
type EvidenceItem = Omit<Insertable<ReportEvidence>, 'reportId' | 'position'>;

function selectNewestMessages(transaction: Transaction, conversationId: string, count: number) {
  return transaction
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('kind', '!=', 'reveal')
    .orderBy('sequence', 'desc')
    .limit(count);
}

function toMessageItems(newestFirstRows: MessageRow[], report: Report): EvidenceItem[] {
  return newestFirstRows.toReversed().map((row) => ({
    kind: row.kind === 'icebreaker' ? 'icebreaker' : 'message',
    authorId: row.senderId,
    body: row.body,
    mediaKeys: row.mediaKey ? [row.mediaKey] : [],
    isTarget: row.id === report.targetId,
    createdAt: row.sentAt,
  }));
}

/** The profile as the reporter sees it, and the end of their thread if they have one. */
async function collectUserEvidence(transaction: Transaction, report: Report, context: Context) {
  const { reporterId, targetUserId } = report;
  const getPerson = await loadPersons(context, reporterId, [targetUserId], 'personal', transaction);
  const { name, photo } = getPerson(targetUserId);
  const { bio, threadId } = await transaction
    .selectFrom('profiles')
    .leftJoin('threadMembers', (join) =>
      join.on('threadMembers.userId', '=', reporterId).on('partnerId', '=', targetUserId),
    )
    .select(['bio', 'threadId'])
    .where('profiles.userId', '=', targetUserId)
    .executeTakeFirstOrThrow();
  const messages = threadId
    ? await selectNewestMessages(transaction, threadId, PRECEDING_MESSAGE_COUNT).execute()
    : [];
  const profileItem: EvidenceItem = {
    kind: 'profile',
    authorId: targetUserId,
    title: name,
    body: bio,
    mediaKeys: photo ? [photo.key] : [],
    isTarget: true,
    createdAt: report.createdAt,
  };
  return [profileItem, ...toMessageItems(messages, report)];
}

async function collectPostEvidence(transaction: Transaction, report: Report) {
  const posts = await transaction
    .selectFrom('posts')
    .select(['authorId', 'body', 'mediaKeys', 'createdAt'])
    .where('id', '=', report.targetId)
    .execute();
  return posts.map((post): EvidenceItem => ({ ...post, kind: 'post', isTarget: true }));
}

async function collectMessageEvidence(transaction: Transaction, report: Report) {
  const { conversationId, sequence } = await transaction
    .selectFrom('messages')
    .select(['conversationId', 'sequence'])
    .where('id', '=', report.targetId)
    .executeTakeFirstOrThrow();
  const count = PRECEDING_MESSAGE_COUNT + 1 + FOLLOWING_MESSAGE_COUNT;
  const rows = await selectNewestMessages(transaction, conversationId, count)
    .where('sequence', '<=', sequence + FOLLOWING_MESSAGE_COUNT)
    .execute();
  return toMessageItems(rows, report);
}

/** A reveal moves the transcript to the pair's thread, where its messages keep their times. */
async function collectSessionEvidence(transaction: Transaction, report: Report) {
  const { id, threadId, createdAt, finishedAt } = await transaction
    .selectFrom('sessions')
    .select(['id', 'threadId', 'createdAt', 'finishedAt'])
    .where('id', '=', report.targetId)
    .executeTakeFirstOrThrow();
  const rows = await selectNewestMessages(transaction, threadId ?? id, TRANSCRIPT_MAX_MESSAGE_COUNT)
    .where('sentAt', '>=', createdAt)
    .$if(threadId !== null, (query) => query.where('sentAt', '<=', finishedAt))
    .execute();
  return toMessageItems(rows, report);
}

const EVIDENCE_COLLECTORS = {
  user: collectUserEvidence,
  post: collectPostEvidence,
  message: collectMessageEvidence,
  session: collectSessionEvidence,
};

/** Copies the reported content and its context, so that later edits and unsending leave it intact. */
export async function snapshotEvidence(context: Context, transaction: Transaction, report: Report) {
  const items = await EVIDENCE_COLLECTORS[report.targetType](transaction, report, context);
  if (items.length === 0) return;
  await transaction
    .insertInto('reportEvidence')
    .values(items.map((item, position) => ({ ...item, reportId: report.id, position })))
    .execute();
}
