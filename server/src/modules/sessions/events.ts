import type { UserEvent } from '../../realtime/publish.js';
import type { ServerEvent } from '../../realtime/protocol.js';
import type { SessionRecord } from './queries.js';
import { getSchedule, type SessionEffect } from './state-machine.js';

export function listUserIds({ participants }: SessionRecord): string[] {
  return participants.map(({ userId }) => userId);
}

export function addressToBoth(session: SessionRecord, event: ServerEvent): UserEvent[] {
  return listUserIds(session).map((userId) => ({ userId, event }));
}

/** Selects the recipients of an effect. A vote or mute reaches only the devices of its author. */
export function toUserEvents(
  session: SessionRecord,
  effect: Exclude<SessionEffect, { type: 'icebreaker' }>,
): UserEvent[] {
  const sessionId = session.id;
  switch (effect.type) {
    case 'ready':
      return listUserIds(session).map((userId) => ({
        userId,
        event: {
          type: 'session.ready',
          sessionId,
          participant: userId === effect.userId ? 'me' : 'partner',
        },
      }));
    case 'started': {
      const { startedAt, endsAt, revealEndsAt } = getSchedule(session);
      return addressToBoth(session, {
        type: 'session.start',
        sessionId,
        startedAt: startedAt.toISOString(),
        endsAt: endsAt.toISOString(),
        revealEndsAt: revealEndsAt.toISOString(),
      });
    }
    case 'prompted': {
      const revealEndsAt = getSchedule(session).revealEndsAt.toISOString();
      return addressToBoth(session, { type: 'reveal.prompt', sessionId, revealEndsAt });
    }
    case 'voted': {
      const { userId, reveal } = effect;
      return [{ userId, event: { type: 'reveal.vote', sessionId, reveal } }];
    }
    case 'muted': {
      const { userId, isMuted } = effect;
      return [{ userId, event: { type: 'session.muted', sessionId, isMuted } }];
    }
    case 'revealed':
      // `session.revealed` names the thread, so `completeReveal` publishes it.
      return [];
    case 'ended':
      return addressToBoth(session, { type: 'session.ended', sessionId });
  }
}
