import fc from 'fast-check';
import {
  buildActiveSession,
  buildChatTimes,
  buildSession,
  buildSessionIcebreaker,
  buildSessionMessage,
  SESSION_ID as sessionId,
} from '../../../test/support/sessionFactories';
import type { Schemas, ServerEvent } from '../api/types';
import { applySessionEvent, mergeSession } from './sessionState';

type Session = Schemas['Session'];

const PROPERTY_OPTIONS = { seed: 1515, numRuns: 500 };
const STATE_ORDER = ['card', 'active', 'revealPending', 'revealed', 'ended'];
const CARD = buildSession();
const TIMES = buildChatTimes();
const common = { sessionId, serverTime: CARD.serverTime };

const ACTIONS = [
  'ready',
  'advance',
  'text',
  'icebreaker',
  'answer',
  'presence',
  'mute',
  'end',
] as const;
type Action = { type: (typeof ACTIONS)[number]; flag: boolean };

/** A model of the server, independent of the reducer: the next snapshot and its event. */
function runAction(session: Session, { type, flag }: Action): [Session, ServerEvent] | null {
  const { state, messages } = session;
  if (state === 'ended' || state === 'revealed') return null;
  const sequence = messages.length + 1;
  const participant = flag ? 'me' : 'partner';

  if (type === 'presence') {
    const change = { isPartnerConnected: flag };
    return [
      { ...session, ...change },
      { ...common, type: 'session.presence', ...change },
    ];
  }
  if (type === 'mute') {
    return [
      { ...session, isMuted: flag },
      { ...common, type: 'session.muted', isMuted: flag },
    ];
  }
  if (type === 'end' && (flag || state === 'revealPending')) {
    return [
      { ...session, state: 'ended', messages: [] },
      { ...common, type: 'session.ended' },
    ];
  }
  if (state === 'card') {
    const ready = { ...session.ready, [participant]: true };
    return type === 'ready'
      ? [
          { ...session, ready },
          { ...common, type: 'session.ready', participant },
        ]
      : [
          { ...session, state: 'active', ...TIMES },
          { ...common, type: 'session.start', ...TIMES },
        ];
  }
  if (state === 'revealPending') {
    const threadId = 'thread-id';
    const icebreakers = messages.filter(({ kind }) => kind === 'icebreaker');
    return session.myVote === null
      ? [
          { ...session, myVote: true },
          { ...common, type: 'reveal.vote', reveal: true },
        ]
      : [
          { ...session, state: 'revealed', threadId, messages: icebreakers },
          { ...common, type: 'session.revealed', threadId },
        ];
  }
  if (type === 'advance') {
    return [
      { ...session, state: 'revealPending' },
      { ...common, type: 'reveal.prompt', revealEndsAt: TIMES.revealEndsAt },
    ];
  }
  const open = messages.find((row) => row.kind === 'icebreaker' && row.answers.partner === null);
  if (type === 'answer' && open?.kind === 'icebreaker') {
    const { me } = open.answers;
    const message = { ...open, answers: { me: me ?? flag, partner: me === null ? null : flag } };
    return [
      { ...session, messages: messages.map((row) => (row === open ? message : row)) },
      { ...common, type: 'answer', message },
    ];
  }
  const isText = type === 'text';
  const message = isText
    ? buildSessionMessage(sequence, `Text ${sequence}`, { sender: participant })
    : buildSessionIcebreaker(sequence);
  return [
    { ...session, messages: [...messages, message] },
    { ...common, type: isText ? 'message' : 'icebreaker', message },
  ];
}

function buildHistory(actions: Action[]) {
  const history = { latest: CARD, snapshots: [CARD], events: [] as ServerEvent[] };
  for (const action of actions) {
    const step = runAction(history.latest, action);
    if (!step) break;
    history.latest = step[0];
    history.snapshots.push(step[0]);
    history.events.push(step[1]);
  }
  return history;
}

const histories = fc
  .array(fc.record({ type: fc.constantFrom(...ACTIONS), flag: fc.boolean() }), { size: 'medium' })
  .map(buildHistory);

/** Picks events and stale fetches at random, which drops, repeats and reorders them. */
const faultyDeliveries = histories.chain((history) =>
  fc.record({
    latest: fc.constant(history.latest),
    inputs: fc.array(
      fc.constantFrom<Session | ServerEvent>(...history.snapshots, ...history.events),
      {
        size: 'medium',
      },
    ),
  }),
);

function applyInput(session: Session, input: Session | ServerEvent): Session {
  return 'type' in input ? applySessionEvent(session, input) : mergeSession(session, input);
}

it('equals a fresh fetch after all events in order', () => {
  fc.assert(
    fc.property(histories, ({ events, latest }) => {
      expect(events.reduce(applySessionEvent, CARD)).toEqual(latest);
    }),
    PROPERTY_OPTIONS,
  );
});

it('equals a fresh fetch after dropped, repeated or reordered events and a resync', () => {
  fc.assert(
    fc.property(faultyDeliveries, ({ inputs, latest }) => {
      expect(mergeSession(inputs.reduce(applyInput, CARD), latest)).toEqual(latest);
    }),
    PROPERTY_OPTIONS,
  );
});

it('never returns to an earlier state, in any order of events and stale fetches', () => {
  fc.assert(
    fc.property(faultyDeliveries, ({ inputs }) => {
      let session = CARD;
      for (const input of inputs) {
        const previousIndex = STATE_ORDER.indexOf(session.state);
        session = applyInput(session, input);
        expect(STATE_ORDER.indexOf(session.state)).toBeGreaterThanOrEqual(previousIndex);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps messages, answers and the vote when a stale fetch arrives', () => {
  const answered = buildSessionIcebreaker(1, { answers: { me: true, partner: false } });
  const messages = [answered, buildSessionMessage(2, 'Hello')];
  const current = buildActiveSession({ state: 'revealPending', myVote: true, messages });
  const stale = buildActiveSession({
    messages: [{ ...answered, answers: { me: null, partner: null } }],
  });

  expect(mergeSession(current, stale)).toMatchObject({ myVote: true, messages });
});

it('stores no message that arrives after the end', () => {
  const event = { ...common, type: 'message', message: buildSessionMessage(1, 'Late') } as const;
  expect(applySessionEvent(buildSession({ state: 'ended' }), event).messages).toEqual([]);
});

it('ignores the events of another session', () => {
  const event = { ...common, type: 'session.ended', sessionId: 'other-id' } as const;
  expect(applySessionEvent(CARD, event)).toBe(CARD);
});
