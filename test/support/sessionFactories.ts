import { LIMITS } from '../../src/services/api/limits.generated';
import type { Schemas } from '../../src/services/api/types';
import { buildIcebreakerMessage, buildTextMessage } from './chatFactories';
import { INTERESTS } from './factories';

type Session = Schemas['Session'];

export const SESSION_ID = 'session-id';

export function addSeconds(seconds: number, time = new Date().toISOString()): string {
  return new Date(Date.parse(time) + seconds * 1000).toISOString();
}

export function buildMatchRequest(
  overrides: Partial<Schemas['MatchRequest']> = {},
): Schemas['MatchRequest'] {
  return {
    id: 'request-id',
    state: 'searching',
    createdAt: addSeconds(0),
    expiresAt: addSeconds(LIMITS.searchTimeoutSeconds),
    sessionId: null,
    ...overrides,
  };
}

/** A session that shows its Common Card. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: SESSION_ID,
    state: 'card',
    myAlias: 'Sky Heron',
    partnerAlias: 'Violet Fox',
    sharedInterests: [INTERESTS.jazz, INTERESTS.ramen],
    matchedAt: addSeconds(0),
    threadId: null,
    autoStartAt: addSeconds(LIMITS.cardTimeoutSeconds),
    startedAt: null,
    endsAt: null,
    revealEndsAt: null,
    ready: { me: false, partner: false },
    isPartnerConnected: true,
    isMuted: false,
    myVote: null,
    messages: [],
    serverTime: addSeconds(0),
    ...overrides,
  };
}

export function buildChatTimes(startedAt = addSeconds(0)) {
  const endsAt = addSeconds(LIMITS.sessionDurationSeconds, startedAt);
  return { startedAt, endsAt, revealEndsAt: addSeconds(LIMITS.revealTimeoutSeconds, endsAt) };
}

export function buildActiveSession(overrides: Partial<Session> = {}): Session {
  return buildSession({ state: 'active', ...buildChatTimes(), ...overrides });
}

export function buildRevealPendingSession(overrides: Partial<Session> = {}): Session {
  const times = buildChatTimes(addSeconds(-LIMITS.sessionDurationSeconds - 5));
  return buildSession({ state: 'revealPending', ...times, ...overrides });
}

export function buildSessionMessage(
  sequence: number,
  body: string,
  overrides: Partial<Schemas['TextMessage']> = {},
): Schemas['TextMessage'] {
  return buildTextMessage(sequence, { body, ...overrides });
}

export function buildSessionIcebreaker(
  sequence: number,
  overrides: Partial<Schemas['IcebreakerMessage']> = {},
): Schemas['IcebreakerMessage'] {
  return {
    ...buildIcebreakerMessage({ me: null, partner: null }),
    id: `message-${sequence}`,
    sequence,
    icebreakerId: `icebreaker-${sequence}`,
    ...overrides,
  };
}
