import { sql } from 'kysely';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockConversations, lockUsers, type Conversation } from '../../db/locks.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { publishEvents } from '../../realtime/publish.js';
import { icebreakerDetailsSchema } from '../messages/schemas.js';
import { findThreadId } from '../threads/queries.js';
import { appendRevealedSession } from '../threads/reveal.js';
import { addressToBoth, listUserIds } from './events.js';
import { applySessionInput, hasEffect, type LockedTransition } from './lifecycle.js';
import {
  findSessionOfUser,
  linkThread,
  selectSessionMessages,
  type SessionRecord,
} from './queries.js';
import type { IcebreakerAnswer, Session } from './schemas.js';
import type { SessionInput } from './state-machine.js';
import { getSession } from './views.js';

const REJECTION_MESSAGES = {
  session_closed: 'The session does not accept this command in its current state.',
  already_voted: 'reveal: the caller has already cast the other vote',
  already_answered: 'answer: the caller has already given the other answer',
  invalid_input: 'icebreakerId: must be an ice-breaker of this session',
} as const;

type Rejection = keyof typeof REJECTION_MESSAGES | null;

export interface SessionCaller {
  userId: string;
  sessionId: string;
}

/**
 * A vote may create or extend the pair's thread, so it takes both users' locks, and then the
 * session's and the thread's together, which keeps conversations in id order.
 */
async function lockForVote(
  transaction: Transaction,
  { userId, sessionId }: SessionCaller,
  partnerId: string,
): Promise<Conversation[]> {
  await lockUsers(transaction, [userId, partnerId]);
  const threadId = await findThreadId(transaction, userId, partnerId);
  return lockConversations(transaction, threadId ? [sessionId, threadId] : [sessionId]);
}

async function completeReveal(context: Context, transaction: Transaction, session: SessionRecord) {
  const sessionId = session.id;
  const aliases = Object.fromEntries(
    session.participants.map(({ userId, alias }) => [userId, alias]),
  );
  const threadId = await appendRevealedSession(context, transaction, { sessionId, aliases });
  await linkThread(transaction, sessionId, threadId);
  await publishEvents(
    transaction,
    addressToBoth(session, { type: 'session.revealed', sessionId, threadId }),
  );
}

/** Applies a participant's `input`, runs `extend` under the same locks, and returns the session. */
export async function runSessionCommand(
  context: Context,
  caller: SessionCaller,
  input: SessionInput,
  extend?: (transaction: Transaction, transition: LockedTransition) => Promise<Rejection>,
): Promise<Session> {
  const { userId, sessionId } = caller;
  const stored = await findSessionOfUser(context.db, userId, sessionId);
  if (!stored) throw createNotFoundError();

  // A rejection is thrown after the commit, so that it does not roll back due deadlines.
  const rejection = await context.db.transaction().execute(async (transaction) => {
    const conversations = await (input.type === 'vote'
      ? lockForVote(transaction, caller, stored.partnerId)
      : lockConversations(transaction, [sessionId]));
    const [transition] = await applySessionInput(context, transaction, conversations, input);
    if (!transition) throw createNotFoundError();
    if (hasEffect(transition, 'revealed')) {
      await completeReveal(context, transaction, transition.session);
    }
    return transition.rejection ?? extend?.(transaction, transition);
  });
  if (rejection) throw new ApiError(rejection, REJECTION_MESSAGES[rejection]);
  return getSession(context, userId, sessionId);
}

async function storeAnswer(
  transaction: Transaction,
  session: SessionRecord,
  userId: string,
  { icebreakerId, answer }: IcebreakerAnswer,
): Promise<Rejection> {
  if (session.state !== 'active') return 'session_closed';
  const row = await selectSessionMessages(transaction, session.id)
    .where(sql`details ->> 'icebreakerId'`, '=', icebreakerId)
    .executeTakeFirst();
  if (!row) return 'invalid_input';
  const details = icebreakerDetailsSchema.parse(row.details);
  if (userId in details.answers)
    return details.answers[userId] === answer ? null : 'already_answered';

  const answers = { ...details.answers, [userId]: answer };
  await transaction
    .updateTable('messages')
    .set({ details: { ...details, answers } })
    .where('id', '=', row.id)
    .execute();
  // A participant who has not answered receives no event, so the answer stays undetectable.
  const userIds = listUserIds(session).filter((id) => id in answers);
  await publishEvents(transaction, [{ messageId: row.id, userIds, change: 'updated' }]);
  return null;
}

export function answerIcebreaker(context: Context, caller: SessionCaller, input: IcebreakerAnswer) {
  return runSessionCommand(context, caller, { type: 'tick' }, (transaction, { session }) =>
    storeAnswer(transaction, session, caller.userId, input),
  );
}
