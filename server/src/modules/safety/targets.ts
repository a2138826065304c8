import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import type { ReportTargetType } from '../../db/schema.generated.js';
import { createNotFoundError } from '../../errors.js';
import { isVisibleTo } from '../people/visibility.js';
import { getRecentCutoff } from '../sessions/queries.js';

export interface Target {
  type: ReportTargetType;
  id: string;
}

/**
 * Besides visible users, the viewer knows those in their inbox and their blocked list. A user who
 * blocks the viewer after harassing them can therefore still be reported and blocked.
 */
function findKnownUser(db: Database, viewerId: string, userId: string) {
  return db
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .select('profiles.userId')
    .where('profiles.userId', '=', userId)
    .where('users.status', '!=', 'deleted')
    .where(
      sql<boolean>`(
        ${isVisibleTo(viewerId, 'profiles.userId')}
        or exists (select from thread_members where user_id = ${viewerId} and partner_id = ${userId})
        or exists (
          select from blocks
          where owner_id = ${viewerId} and target_id = ${userId} and session_id is null
        )
      )`,
    )
    .executeTakeFirst();
}

function findPostAuthor(db: Database, viewerId: string, postId: string) {
  return db
    .selectFrom('posts')
    .select('authorId as userId')
    .where('id', '=', postId)
    .where('state', '=', 'published')
    .where(isVisibleTo(viewerId, 'posts.authorId'))
    .executeTakeFirst();
}

function findMessageSender(db: Database, viewerId: string, messageId: string) {
  return db
    .selectFrom('messages')
    .innerJoin('threadMembers', 'threadMembers.threadId', 'messages.conversationId')
    .select('threadMembers.partnerId as userId')
    .where('messages.id', '=', messageId)
    .where('threadMembers.userId', '=', viewerId)
    .whereRef('messages.senderId', '=', 'threadMembers.partnerId')
    .executeTakeFirst();
}

function findSessionPartner(db: Database, viewerId: string, sessionId: string, now: Date) {
  const cutoff = getRecentCutoff(now);
  return db
    .selectFrom('sessionParticipants')
    .innerJoin('sessions', 'sessions.id', 'sessionParticipants.sessionId')
    .select('partnerId as userId')
    .where('sessionId', '=', sessionId)
    .where('userId', '=', viewerId)
    .where((eb) => eb('finishedAt', 'is', null).or('finishedAt', '>', cutoff))
    .executeTakeFirst();
}

const USER_FINDERS = {
  user: findKnownUser,
  post: findPostAuthor,
  message: findMessageSender,
  session: findSessionPartner,
};

/** Returns the other user behind `target`. Throws the uniform 404 if the viewer cannot see it. */
export async function resolveTargetUserId(
  db: Database,
  viewerId: string,
  target: Target,
  now: Date,
): Promise<string> {
  const row = await USER_FINDERS[target.type](db, viewerId, target.id, now);
  if (!row || row.userId === viewerId) throw createNotFoundError();
  return row.userId;
}
