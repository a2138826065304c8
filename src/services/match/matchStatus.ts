import type { Schemas, ServerEvent } from '../api/types';

type MatchStatus = Schemas['MatchStatus'];
type MatchRequest = Schemas['MatchRequest'];

/** A request leaves `searching` once, and an older request never replaces a newer one. */
export function applyMatchRequest(status: MatchStatus, incoming: MatchRequest): MatchStatus {
  const current = status.matchRequest;
  const isStale =
    current !== null &&
    (current.id === incoming.id
      ? current.state !== 'searching'
      : Date.parse(incoming.createdAt) < Date.parse(current.createdAt));
  if (isStale) return status;
  return { matchRequest: incoming, liveSessionId: incoming.sessionId ?? status.liveSessionId };
}

/** Returns `status` itself for an event that does not concern it. */
export function applyMatchEvent(status: MatchStatus, event: ServerEvent): MatchStatus {
  switch (event.type) {
    case 'match.request':
      return applyMatchRequest(status, event.matchRequest);
    case 'match.found': {
      const { matchRequest } = status;
      return {
        liveSessionId: event.sessionId,
        matchRequest:
          matchRequest?.state === 'searching'
            ? { ...matchRequest, state: 'matched', sessionId: event.sessionId }
            : matchRequest,
      };
    }
    case 'session.ended':
    case 'session.revealed':
      return removeLiveSession(status, event.sessionId);
    default:
      return status;
  }
}

export function removeLiveSession(status: MatchStatus, sessionId: string): MatchStatus {
  return status.liveSessionId === sessionId ? { ...status, liveSessionId: null } : status;
}
