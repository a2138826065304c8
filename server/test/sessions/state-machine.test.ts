import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addSeconds } from '../../src/clock.js';
import type { SessionState } from '../../src/db/schema.generated.js';
import {
  findDueDeadline,
  getParticipant,
  getSchedule,
  isLive,
  transitionSession,
  type SessionEffect,
  type SessionInput,
  type SessionSnapshot,
} from '../../src/modules/sessions/state-machine.js';

const PROPERTY_OPTIONS = { seed: 15, numRuns: 1000 };
const STATE_ORDER: SessionState[] = ['card', 'active', 'revealPending', 'revealed', 'ended'];

const CARD: SessionSnapshot = {
  state: 'card',
  createdAt: new Date(0),
  startedAt: null,
  finishedAt: null,
  endReason: null,
  icebreakerCount: 0,
  participants: ['a', 'b'].map((userId) => ({
    userId,
    alias: userId,
    isReady: false,
    isMuted: false,
    revealVote: null,
  })),
};

const userId = fc.constantFrom('a', 'b');
const inputs = fc.oneof(
  { weight: 2, arbitrary: fc.constant({ type: 'tick' as const }) },
  { weight: 4, arbitrary: userId.map((id) => ({ type: 'start' as const, userId: id })) },
  {
    weight: 9,
    arbitrary: userId.map((id) => ({ type: 'vote' as const, userId: id, reveal: true })),
  },
  {
    weight: 1,
    arbitrary: userId.map((id) => ({ type: 'vote' as const, userId: id, reveal: false })),
  },
  {
    weight: 1,
    arbitrary: userId.map((id) => ({ type: 'mute' as const, userId: id, isMuted: true })),
  },
  { weight: 1, arbitrary: fc.constant({ type: 'end' as const, reason: 'left' as const }) },
);
const delaySeconds = fc.constantFrom(0, 0, 0, 1, 29, 30, 119, 120, 180, 899, 900);
const histories = fc.array(fc.tuple(delaySeconds, inputs), { maxLength: 16, size: 'max' });

function replayHistory(history: [number, SessionInput][]) {
  let session = CARD;
  let now = CARD.createdAt;
  return history.map(([seconds, input]) => {
    const before = session;
    now = addSeconds(now, seconds);
    const transition = transitionSession(before, input, now);
    session = transition.session;
    return { ...transition, before, now };
  });
}

function expectLegalState(session: SessionSnapshot, now: Date): void {
  const { state, startedAt, finishedAt, endReason, icebreakerCount } = session;
  const { autoStartAt, endsAt, revealEndsAt } = getSchedule(session);
  const votes = session.participants.map(({ revealVote }) => revealVote);
  expect({
    isRevealedExactlyOnTwoYesVotes: (state === 'revealed') === votes.every(Boolean),
    isEndedByAnyNo: !votes.includes(false) || endReason === 'declined',
    hasReasonExactlyWhenEnded: (state === 'ended') === (endReason !== null),
    hasFinishTimeExactlyWhenFinished: isLive(session) === (finishedAt === null),
    hasNoDueDeadline: findDueDeadline(session, now) === null,
    hasNoVoteBeforeEndsAt: now >= endsAt || votes.every((vote) => vote === null),
    isRevealedInTime: state !== 'revealed' || (finishedAt ?? now) < revealEndsAt,
    isStartedInTime: startedAt === null || startedAt <= autoStartAt,
    hasIcebreakerExactlyOnceStarted: (startedAt === null) === (icebreakerCount === 0),
    hasAtMostFourIcebreakers: icebreakerCount <= 4,
  }).toSatisfy((invariants: object) => Object.values(invariants).every(Boolean));
}

it('reaches every state and no illegal one, for any order of inputs', () => {
  const reachedStates = new Set<SessionState>();
  fc.assert(
    fc.property(histories, (history) => {
      for (const { session, now } of replayHistory(history)) {
        reachedStates.add(session.state);
        expectLegalState(session, now);
      }
    }),
    PROPERTY_OPTIONS,
  );
  expect(reachedStates).toEqual(new Set(STATE_ORDER));
});

it('never goes back, leaves a finished state, or changes a start time or vote', () => {
  fc.assert(
    fc.property(histories, (history) =>
      replayHistory(history).every(
        ({ before, session }) =>
          STATE_ORDER.indexOf(session.state) >= STATE_ORDER.indexOf(before.state) &&
          (isLive(before) || session.state === before.state) &&
          (before.startedAt === null || session.startedAt === before.startedAt) &&
          before.participants.every(
            ({ userId: id, revealVote }) =>
              revealVote === null || getParticipant(session, id).revealVote === revealVote,
          ),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

it('has the same effects however often the sweep runs', () => {
  const listEffects = (history: [number, SessionInput][]): SessionEffect[] =>
    replayHistory(history).flatMap(({ effects }) => effects);
  fc.assert(
    fc.property(histories, (history) => {
      const sweptHistory = history.flatMap(([seconds, input]): [number, SessionInput][] => [
        [seconds / 2, { type: 'tick' }],
        [seconds / 2, input],
      ]);
      expect(listEffects(sweptHistory)).toEqual(listEffects(history));
    }),
    PROPERTY_OPTIONS,
  );
});
