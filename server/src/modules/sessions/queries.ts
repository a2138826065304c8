import { sql } from 'kysely';
import { addSeconds, SECONDS_PER_DAY } from '../../clock.js';
import type { Database, Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/expressions.js';
import { isBeforeKeyset, type Keyset } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { isConnected } from '../../realtime/presence.js';
import {
  getNextDeadline,
  getSchedule,
  isLive,
  type Participant,
  type SessionSnapshot,
} from './state-machine.js';

/** The ice-breakers of this many of a user's latest sessions count as seen recently. */
const ICEBREAKER_HISTORY_SESSION_COUNT = 10;

export interface SessionRecord extends SessionSnapshot {
  id: string;
  commonInterestIds: string[];
  icebreakerIds: string[];
  threadId: string | null;
}

/** Sessions matched after this time appear in Recent chats, and their pairs are not matched again. */
export function getRecentCutoff(now: Date): Date {
  return addSeconds(now, -LIMITS.recentSessionDays * SECONDS_PER_DAY);
}

function selectSessions(db: Database) {
  return db.selectFrom('sessions').select([
    'sessions.id',
    'sessions.state',
    'sessions.commonInterestIds',
    'sessions.icebreakerIds',
    'sessions.createdAt',
    'sessions.startedAt',
    'sessions.finishedAt',
    'sessions.endReason',
    'sessions.threadId',
    sql<number>`cardinality(icebreaker_ids)`.as('icebreakerCount'),
    sql<Participant[]>`(
      select json_agg(json_build_object('userId', user_id, 'alias', alias, 'isReady', is_ready,
        'isMuted', is_muted, 'revealVote', reveal_vote))
      from session_participants where session_id = sessions.id
    )`.as('participants'),
  ]);
}

function selectSessionsOfUser(db: Database, userId: string) {
  return selectSessions(db)
    .innerJoin('sessionParticipants as me', 'me.sessionId', 'sessions.id')
    .where('me.userId', '=', userId);
}

export function loadSessions(db: Database, ids: readonly string[]): Promise<SessionRecord[]> {
  return selectSessions(db).where(isAnyOf('sessions.id', ids)).execute();
}

export function findSessionOfUser(db: Database, userId: string, sessionId: string) {
  return selectSessionsOfUser(db, userId)
    .select(['me.partnerId', isConnected('me.partnerId').as('isPartnerConnected')])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
}

export function findLiveSession(db: Database, userId: string) {
  return selectSessionsOfUser(db, userId)
    .select('me.partnerId')
    .where('me.isLive', '=', true)
    .executeTakeFirst();
}

export function listRecentSessionRows(db: Database, userId: string, now: Date, after?: Keyset) {
  // A profile block counts only after a reveal. Before it, the flag would identify the partner.
  const isBlockedByMe = sql<boolean>`exists (
    select from blocks where owner_id = me.user_id and target_id = me.partner_id
      and (blocks.session_id = sessions.id or (blocks.session_id is null and state = 'revealed'))
  )`;
  return selectSessionsOfUser(db, userId)
    .select(['me.partnerId', 'me.matchedAt', isBlockedByMe.as('isBlockedByMe')])
    .where('me.matchedAt', '>', getRecentCutoff(now))
    .where(isBeforeKeyset('me.matchedAt', 'me.sessionId', after))
    .orderBy('me.matchedAt', 'desc')
    .orderBy('me.sessionId', 'desc')
    .limit(LIMITS.pageSize + 1)
    .execute();
}

/** Locks the conversations of due sessions, except those that another transaction holds. */
export function lockDueConversations(transaction: Transaction, now: Date, maxCount: number) {
  return transaction
    .selectFrom('sessions')
    .innerJoin('conversations', 'conversations.id', 'sessions.id')
    .selectAll('conversations')
    .where('nextDeadlineAt', '<=', now)
    .orderBy('nextDeadlineAt')
    .limit(maxCount)
    .forNoKeyUpdate('conversations')
    .skipLocked()
    .execute();
}

/** Stores sessions with their participants, and opens or closes their conversations. */
export async function updateSessions(transaction: Transaction, sessions: readonly SessionRecord[]) {
  if (sessions.length === 0) return;
  const sessionRows = sessions.map((session) => ({
    id: session.id,
    state: session.state,
    icebreakerIds: session.icebreakerIds,
    startedAt: session.startedAt,
    endsAt: session.startedAt && getSchedule(session).endsAt,
    finishedAt: session.finishedAt,
    endReason: session.endReason,
    nextDeadlineAt: getNextDeadline(session)?.dueAt,
  }));
  const participantRows = sessions.flatMap((session) =>
    session.participants.map((participant) => ({
      sessionId: session.id,
      isLive: isLive(session),
      ...participant,
    })),
  );
  await sql`
    with updated_sessions as (
      update sessions set state = next.state, icebreaker_ids = "icebreakerIds",
        started_at = "startedAt", ends_at = "endsAt", finished_at = "finishedAt",
        end_reason = "endReason", next_deadline_at = "nextDeadlineAt"
      from json_to_recordset(${JSON.stringify(sessionRows)}) as next (
        id uuid, state session_state, "icebreakerIds" uuid[], "startedAt" timestamptz,
        "endsAt" timestamptz, "finishedAt" timestamptz, "endReason" session_end_reason,
        "nextDeadlineAt" timestamptz)
      where sessions.id = next.id
      returning sessions.id, sessions.state = 'active' as is_active, ends_at
    ), updated_conversations as (
      update conversations set is_open = is_active, closes_at = ends_at
      from updated_sessions
      where conversations.id = updated_sessions.id
        and (is_open, closes_at) is distinct from (is_active, ends_at)
    )
    update session_participants
    set is_live = "isLive", is_ready = "isReady", is_muted = "isMuted", reveal_vote = "revealVote"
    from json_to_recordset(${JSON.stringify(participantRows)}) as next (
      "sessionId" uuid, "userId" uuid, "isLive" boolean, "isReady" boolean, "isMuted" boolean,
      "revealVote" boolean)
    where (session_id, user_id) = ("sessionId", "userId")
      and (is_live, is_ready, is_muted, reveal_vote)
        is distinct from ("isLive", "isReady", "isMuted", "revealVote")
  `.execute(transaction);
}

/** For each of `sessionIds`, the ice-breakers that either participant saw recently. */
export async function loadSeenIcebreakerIds(db: Database, sessionIds: readonly string[]) {
  if (sessionIds.length === 0) return new Map<string, Set<string>>();
  const { rows } = await sql<{ sessionId: string; icebreakerIds: string[] }>`
    select participant.session_id, json_agg(icebreaker_id) as icebreaker_ids
    from session_participants as participant,
    lateral (
      select (select icebreaker_ids from sessions where id = earlier.session_id)
      from session_participants as earlier
      where earlier.user_id = participant.user_id and earlier.session_id <> participant.session_id
      order by earlier.matched_at desc limit ${ICEBREAKER_HISTORY_SESSION_COUNT}
    ) as history, unnest(history.icebreaker_ids) as icebreaker_id
    where ${isAnyOf('participant.sessionId', sessionIds)}
    group by participant.session_id
  `.execute(db);
  return new Map(rows.map((row) => [row.sessionId, new Set(row.icebreakerIds)]));
}

export function selectSessionMessages(db: Database, sessionId: string) {
  return db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', sessionId)
    .orderBy('sequence');
}

/** Links a revealed session to its thread, which from then on holds the only copy of its text. */
export async function linkThread(transaction: Transaction, sessionId: string, threadId: string) {
  await transaction.updateTable('sessions').set({ threadId }).where('id', '=', sessionId).execute();
  await transaction
    .deleteFrom('messages')
    .where('conversationId', '=', sessionId)
    .where('kind', '=', 'text')
    .execute();
}
