import type { Schemas, ServerEvent } from '../api/types';
import { mergeMessages } from '../messages/mergeMessages';

type Session = Schemas['Session'];
type SessionState = Session['state'];

/** A session never moves to a state of lower rank. */
const STATE_RANKS: Record<SessionState, number> = {
  card: 0,
  active: 1,
  revealPending: 2,
  revealed: 3,
  ended: 3,
};

export function isFinalState(state: SessionState): boolean {
  return state === 'revealed' || state === 'ended';
}

/** Mirrors the server: an ended session has no transcript, a revealed one only its ice-breakers. */
function retainMessages(state: SessionState, messages: Session['messages']): Session['messages'] {
  if (state === 'ended') return [];
  if (state === 'revealed') return messages.filter((message) => message.kind === 'icebreaker');
  return messages;
}

/**
 * Combines `current` with a fetch or the fields of an event, which may be older than `current`.
 * Only `isPartnerConnected` and `isMuted` can revert, so only they take the last value written.
 */
export function mergeSession(current: Session, update: Partial<Session>): Session {
  const state =
    update.state && STATE_RANKS[update.state] > STATE_RANKS[current.state]
      ? update.state
      : current.state;
  const messages = update.messages
    ? mergeMessages(current.messages, update.messages)
    : current.messages;
  return {
    ...current,
    ...update,
    state,
    startedAt: current.startedAt ?? update.startedAt ?? null,
    endsAt: current.endsAt ?? update.endsAt ?? null,
    revealEndsAt: current.revealEndsAt ?? update.revealEndsAt ?? null,
    threadId: current.threadId ?? update.threadId ?? null,
    myVote: current.myVote ?? update.myVote ?? null,
    ready: {
      me: current.ready.me || Boolean(update.ready?.me),
      partner: current.ready.partner || Boolean(update.ready?.partner),
    },
    messages: retainMessages(state, messages),
  };
}

function getEventUpdate(event: ServerEvent): Partial<Session> | null {
  switch (event.type) {
    case 'session.ready':
      return { ready: { me: false, partner: false, [event.participant]: true } };
    case 'session.start': {
      const { startedAt, endsAt, revealEndsAt } = event;
      return { state: 'active', startedAt, endsAt, revealEndsAt };
    }
    case 'message':
    case 'message.ack':
    case 'icebreaker':
    case 'answer':
      return { messages: [event.message] };
    case 'session.presence':
      return { isPartnerConnected: event.isPartnerConnected };
    case 'session.muted':
      return { isMuted: event.isMuted };
    case 'reveal.prompt':
      return { state: 'revealPending', revealEndsAt: event.revealEndsAt };
    case 'reveal.vote':
      return { myVote: event.reveal };
    case 'session.revealed':
      return { state: 'revealed', threadId: event.threadId };
    case 'session.ended':
      return { state: 'ended' };
    default:
      return null;
  }
}

export function getEventSessionId(event: ServerEvent): string | undefined {
  return 'sessionId' in event ? event.sessionId : undefined;
}

/** Returns `session` itself for an event that does not concern it. */
export function applySessionEvent(session: Session, event: ServerEvent): Session {
  const update = getEventSessionId(event) === session.id ? getEventUpdate(event) : null;
  return update ? mergeSession(session, update) : session;
}

/** Returns the time at which the server leaves the current state by itself. */
export function getSessionDeadline(session: Session): string | null {
  switch (session.state) {
    case 'card':
      return session.autoStartAt;
    case 'active':
      return session.endsAt;
    case 'revealPending':
      return session.revealEndsAt;
    case 'revealed':
    case 'ended':
      return null;
  }
}
