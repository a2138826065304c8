import type { Context } from '../../context.js';
import { createNotFoundError } from '../../errors.js';
import { decodeCursor, toPage } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { getInterests } from '../interests/catalog.js';
import { loadMessageViews } from '../messages/views.js';
import { applyDueDeadlines, applyDueDeadlinesOfUser } from './lifecycle.js';
import {
  findSessionOfUser,
  listRecentSessionRows,
  selectSessionMessages,
  type SessionRecord,
} from './queries.js';
import type { Session } from './schemas.js';
import { getParticipant, getSchedule, isLive } from './state-machine.js';

// Everything that a participant reads about a session is built here, field by field, so that the
// partner's id, vote and mute, and the reason for the end, stay on the server.

function toSummary(session: SessionRecord & { partnerId: string }, viewerId: string) {
  return {
    id: session.id,
    state: session.state,
    myAlias: getParticipant(session, viewerId).alias,
    partnerAlias: getParticipant(session, session.partnerId).alias,
    // The stored order follows one participant's profile.
    sharedInterests: getInterests(session.commonInterestIds).sort((first, second) =>
      first.name.localeCompare(second.name, 'en'),
    ),
    matchedAt: session.createdAt.toISOString(),
    threadId: session.threadId,
  };
}

async function loadTranscript(context: Context, session: SessionRecord, viewerId: string) {
  if (session.state === 'card' || session.state === 'ended') return [];
  const rows = await selectSessionMessages(context.db, session.id).execute();
  const toView = await loadMessageViews(context, context.db, rows);
  return rows.map((row) => toView(row, viewerId));
}

export async function getSession(
  context: Context,
  viewerId: string,
  sessionId: string,
): Promise<Session> {
  const session = await findSessionOfUser(context.db, viewerId, sessionId);
  if (!session) throw createNotFoundError();
  if (await applyDueDeadlines(context, session)) return getSession(context, viewerId, sessionId);

  const me = getParticipant(session, viewerId);
  const schedule = getSchedule(session);
  const formatOnceStarted = (time: Date) => (session.startedAt ? time.toISOString() : null);
  return {
    ...toSummary(session, viewerId),
    autoStartAt: schedule.autoStartAt.toISOString(),
    startedAt: formatOnceStarted(schedule.startedAt),
    endsAt: formatOnceStarted(schedule.endsAt),
    revealEndsAt: formatOnceStarted(schedule.revealEndsAt),
    ready: { me: me.isReady, partner: getParticipant(session, session.partnerId).isReady },
    // A finished session must not show when the partner is online.
    isPartnerConnected: isLive(session) && session.isPartnerConnected,
    isMuted: me.isMuted,
    myVote: me.revealVote,
    messages: await loadTranscript(context, session, viewerId),
    serverTime: context.clock.now().toISOString(),
  };
}

export async function listRecentSessions(context: Context, viewerId: string, cursor?: string) {
  const after = decodeCursor(cursor);
  await applyDueDeadlinesOfUser(context, viewerId);
  const { rows, nextCursor } = toPage(
    await listRecentSessionRows(context.db, viewerId, context.clock.now(), after),
    LIMITS.pageSize,
    (row) => ({ time: row.matchedAt, id: row.id }),
  );
  const items = rows.map((row) => ({
    ...toSummary(row, viewerId),
    isBlockedByMe: row.isBlockedByMe,
  }));
  return { items, nextCursor };
}
