import { addSeconds } from '../../clock.js';
import type { SessionEndReason, SessionState } from '../../db/schema.generated.js';
import { LIMITS } from '../../limits.js';

export interface Participant {
  userId: string;
  alias: string;
  isReady: boolean;
  isMuted: boolean;
  revealVote: boolean | null;
}

/** The fields of a session that transitions read and change. */
export interface SessionSnapshot {
  state: SessionState;
  createdAt: Date;
  startedAt: Date | null;
  finishedAt: Date | null;
  endReason: SessionEndReason | null;
  icebreakerCount: number;
  participants: Participant[];
}

export type SessionInput =
  | { type: 'tick' }
  | { type: 'start'; userId: string }
  | { type: 'vote'; userId: string; reveal: boolean }
  | { type: 'mute'; userId: string; isMuted: boolean }
  | { type: 'end'; reason: 'left' | 'blocked' };

export type SessionEffect =
  | { type: 'ready'; userId: string }
  | { type: 'started' }
  | { type: 'icebreaker'; position: number; dueAt: Date }
  | { type: 'prompted' }
  | { type: 'voted'; userId: string; reveal: boolean }
  | { type: 'muted'; userId: string; isMuted: boolean }
  | { type: 'revealed' }
  | { type: 'ended' };

export interface Transition<Session extends SessionSnapshot = SessionSnapshot> {
  session: Session;
  /** What happened, in order. Empty if the session is unchanged. */
  effects: SessionEffect[];
  /** Why the input was refused. Due deadlines apply even then. */
  rejection: 'session_closed' | 'already_voted' | null;
}

export function isLive({ state }: SessionSnapshot): boolean {
  return state !== 'revealed' && state !== 'ended';
}

export function getParticipant({ participants }: SessionSnapshot, userId: string): Participant {
  const participant = participants.find((entry) => entry.userId === userId);
  if (!participant) throw new Error(`userId ${userId} is not a participant of the session.`);
  return participant;
}

/** The session's fixed times. Before the start they assume the automatic one. */
export function getSchedule(session: Pick<SessionSnapshot, 'createdAt' | 'startedAt'>) {
  const autoStartAt = addSeconds(session.createdAt, LIMITS.cardTimeoutSeconds);
  const startedAt = session.startedAt ?? autoStartAt;
  const endsAt = addSeconds(startedAt, LIMITS.sessionDurationSeconds);
  const revealEndsAt = addSeconds(endsAt, LIMITS.revealTimeoutSeconds);
  return { autoStartAt, startedAt, endsAt, revealEndsAt };
}

interface Deadline {
  type: 'autoStart' | 'icebreaker' | 'prompt' | 'timeout';
  dueAt: Date;
}

export function getNextDeadline(session: SessionSnapshot): Deadline | null {
  const { autoStartAt, startedAt, endsAt, revealEndsAt } = getSchedule(session);
  switch (session.state) {
    case 'card':
      return { type: 'autoStart', dueAt: autoStartAt };
    case 'active': {
      const { icebreakerCount } = session;
      if (icebreakerCount === LIMITS.icebreakerMaxCount) return { type: 'prompt', dueAt: endsAt };
      const offsetSeconds = icebreakerCount * LIMITS.icebreakerIntervalSeconds;
      return { type: 'icebreaker', dueAt: addSeconds(startedAt, offsetSeconds) };
    }
    case 'revealPending':
      return { type: 'timeout', dueAt: revealEndsAt };
    case 'revealed':
    case 'ended':
      return null;
  }
}

export function findDueDeadline(session: SessionSnapshot, now: Date): Deadline | null {
  const deadline = getNextDeadline(session);
  return deadline && deadline.dueAt <= now ? deadline : null;
}

function startChat({ session, effects }: Transition, time: Date): void {
  session.state = 'active';
  session.startedAt = time;
  effects.push({ type: 'started' });
}

/** Without an `endReason` the session finishes as revealed. */
function finishSession(
  { session, effects }: Transition,
  time: Date,
  endReason: SessionEndReason | null,
): void {
  session.state = endReason ? 'ended' : 'revealed';
  session.finishedAt = time;
  session.endReason = endReason;
  effects.push({ type: session.state });
}

/** Each deadline takes effect at its own time, however late it is applied. */
function applyDeadline(transition: Transition, { type, dueAt }: Deadline): void {
  const { session, effects } = transition;
  switch (type) {
    case 'autoStart':
      return startChat(transition, dueAt);
    case 'icebreaker':
      session.icebreakerCount += 1;
      effects.push({ type: 'icebreaker', position: session.icebreakerCount, dueAt });
      return;
    case 'prompt':
      session.state = 'revealPending';
      effects.push({ type: 'prompted' });
      return;
    case 'timeout':
      return finishSession(transition, dueAt, 'timeout');
  }
}

function applyDueDeadlines(transition: Transition, now: Date): void {
  let deadline = findDueDeadline(transition.session, now);
  while (deadline) {
    applyDeadline(transition, deadline);
    deadline = findDueDeadline(transition.session, now);
  }
}

function applyStart(transition: Transition, userId: string, now: Date): void {
  const { session, effects } = transition;
  const participant = getParticipant(session, userId);
  if (session.state !== 'card' || participant.isReady) return;
  participant.isReady = true;
  effects.push({ type: 'ready', userId });
  if (session.participants.every(({ isReady }) => isReady)) startChat(transition, now);
}

function applyVote(transition: Transition, userId: string, reveal: boolean, now: Date): void {
  const { session, effects } = transition;
  const participant = getParticipant(session, userId);
  if (participant.revealVote !== null) {
    // Repeating a vote is a retry, and succeeds in every state.
    if (participant.revealVote !== reveal) transition.rejection = 'already_voted';
    return;
  }
  if (session.state !== 'revealPending') {
    transition.rejection = 'session_closed';
    return;
  }
  participant.revealVote = reveal;
  effects.push({ type: 'voted', userId, reveal });
  if (!reveal) finishSession(transition, now, 'declined');
  else if (session.participants.every(({ revealVote }) => revealVote)) {
    finishSession(transition, now, null);
  }
}

function applyInput(transition: Transition, input: SessionInput, now: Date): void {
  switch (input.type) {
    case 'tick':
      return;
    case 'start':
      return applyStart(transition, input.userId, now);
    case 'vote':
      return applyVote(transition, input.userId, input.reveal, now);
    case 'mute':
      getParticipant(transition.session, input.userId).isMuted = input.isMuted;
      transition.effects.push({ ...input, type: 'muted' });
      return;
    case 'end':
      if (isLive(transition.session)) finishSession(transition, now, input.reason);
      return;
  }
}

/** The session state machine: applies the deadlines due at `now`, then `input`, to a copy. */
export function transitionSession<Session extends SessionSnapshot>(
  current: Session,
  input: SessionInput,
  now: Date,
): Transition<Session> {
  const participants = current.participants.map((participant) => ({ ...participant }));
  const transition = { session: { ...current, participants }, effects: [], rejection: null };
  applyDueDeadlines(transition, now);
  applyInput(transition, input, now);
  // The first ice-breaker is due at the moment of the start.
  applyDueDeadlines(transition, now);
  return transition;
}
