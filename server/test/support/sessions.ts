import type { SessionState } from '../../src/db/schema.generated.js';
import { LIMITS } from '../../src/limits.js';
import { loadSearchers } from '../../src/modules/matching/queries.js';
import { commitPairs } from '../../src/modules/matching/round.js';
import type { MatchRequest, MatchStatus } from '../../src/modules/matching/schemas.js';
import type { Session } from '../../src/modules/sessions/schemas.js';
import { createConnectedMember, type TestMember } from './members.js';
import type { TestServer } from './test-server.js';

export interface TestSession<Member extends TestMember = TestMember> {
  sessionId: string;
  first: Member;
  second: Member;
}

export async function fetchSession(member: TestMember, sessionId: string): Promise<Session> {
  return (await member.get<Session>(`/sessions/${sessionId}`)).body;
}

/** Commits exactly this pair, without advancing the clock and whoever else is searching. */
async function matchMembers(
  { context }: TestServer,
  members: [TestMember, TestMember],
): Promise<string> {
  await Promise.all(members.map(requestMatch));
  const searchers = await loadSearchers(context.db, context.clock.now());
  const [first, second] = members.map(({ id }) => searchers.find(({ userId }) => userId === id));
  if (first && second) {
    await context.db
      .transaction()
      .execute((transaction) => commitPairs(context, transaction, [[first, second]]));
  }
  const sessionId = (await fetchMatchStatus(members[0])).liveSessionId;
  if (!sessionId) throw new Error('The members are excluded from each other or cannot search.');
  return sessionId;
}

/**
 * Moves a session forward to `state` through the API. From `revealPending` on this advances the
 * clock to `endsAt`, and `ended` is reached by the No of `second`. `threadId` is empty unless revealed.
 */
export async function advanceSession(
  server: TestServer,
  { sessionId, first, second }: TestSession,
  state: SessionState,
): Promise<{ threadId: string }> {
  const path = `/sessions/${sessionId}`;
  if (state === 'card') return { threadId: '' };
  await first.post(`${path}/start`);
  const { body } = await second.post<Session>(`${path}/start`);
  if (state === 'active') return { threadId: '' };
  if (body.state === 'active') {
    const elapsedMs = server.clock.now().getTime() - Date.parse(body.startedAt ?? '');
    await server.advanceTime(LIMITS.sessionDurationSeconds - elapsedMs / 1000);
  }
  if (state === 'revealPending') return { threadId: '' };
  await castVote(first, sessionId, true);
  const vote = await castVote(second, sessionId, state === 'revealed');
  return { threadId: vote.body.threadId ?? '' };
}

/** A session in `state` between two existing members. */
export async function arrangeSession<Member extends TestMember>(
  server: TestServer,
  state: SessionState,
  first: Member,
  second: Member,
) {
  const session = { sessionId: await matchMembers(server, [first, second]), first, second };
  return { ...session, ...(await advanceSession(server, session, state)) };
}

/** A session in `state` between two new members with sockets. */
export async function createSession(server: TestServer, state: SessionState) {
  const [first, second] = await Promise.all([
    createConnectedMember(server),
    createConnectedMember(server),
  ]);
  return arrangeSession(server, state, first, second);
}

export async function requestMatch(member: TestMember): Promise<MatchRequest> {
  return (await member.post<MatchRequest>('/match-requests')).body;
}

export async function fetchMatchStatus(member: TestMember): Promise<MatchStatus> {
  return (await member.get<MatchStatus>('/match-status')).body;
}

export function listIcebreakers({ messages }: Session) {
  return messages.filter((message) => message.kind === 'icebreaker');
}

/** Answers the ice-breaker at `position`, counted from 1. */
export async function answerIcebreaker(
  member: TestMember,
  sessionId: string,
  answer: boolean,
  position = 1,
) {
  const icebreaker = listIcebreakers(await fetchSession(member, sessionId))[position - 1];
  const body = { icebreakerId: icebreaker?.icebreakerId, answer };
  return member.post<Session>(`/sessions/${sessionId}/answers`, body);
}

export function castVote(member: TestMember, sessionId: string, reveal: boolean) {
  return member.post<Session>(`/sessions/${sessionId}/reveal`, { reveal });
}
