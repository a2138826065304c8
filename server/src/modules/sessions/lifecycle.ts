import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockConversations, type Conversation } from '../../db/locks.js';
import { repeatBatches } from '../../jobs/batches.js';
import type { Sweep } from '../../jobs/sweep.js';
import { publishEvents, type MessageChange, type UserEvent } from '../../realtime/publish.js';
import { createNextMessage, insertMessages } from '../messages/queries.js';
import type { IcebreakerDetails } from '../messages/schemas.js';
import type { MessageRow } from '../messages/views.js';
import { enqueueSessionPushes } from '../push/session-pushes.js';
import { listUserIds, toUserEvents } from './events.js';
import { pickIcebreaker } from './icebreakers.js';
import {
  findLiveSession,
  loadSeenIcebreakerIds,
  loadSessions,
  lockDueConversations,
  updateSessions,
  type SessionRecord,
} from './queries.js';
import {
  findDueDeadline,
  transitionSession,
  type SessionEffect,
  type SessionInput,
  type Transition,
} from './state-machine.js';

const SWEEP_BATCH_SIZE = 500;

export interface LockedTransition extends Transition<SessionRecord> {
  conversation: Conversation;
}

export function hasEffect({ effects }: Transition, type: SessionEffect['type']): boolean {
  return effects.some((effect) => effect.type === type);
}

/** Picks the session's next question, adds it to `session.icebreakerIds` and builds its message. */
function createIcebreakerMessage(
  { session, conversation }: LockedTransition,
  { position, dueAt }: Extract<SessionEffect, { type: 'icebreaker' }>,
  seenIds: ReadonlySet<string> | undefined,
): MessageRow {
  const { commonInterestIds, icebreakerIds } = session;
  const { id, text, interestId } = pickIcebreaker(commonInterestIds, icebreakerIds, seenIds);
  session.icebreakerIds = [...icebreakerIds, id];
  const details: IcebreakerDetails = { icebreakerId: id, interestId, position, answers: {} };
  return createNextMessage(conversation, {
    kind: 'icebreaker',
    body: text,
    details,
    sentAt: dueAt,
  });
}

function listSessionIds(transitions: readonly LockedTransition[], type: SessionEffect['type']) {
  return transitions.filter((entry) => hasEffect(entry, type)).map(({ session }) => session.id);
}

/** Stores and publishes any number of transitions with a constant number of queries. */
async function storeTransitions(
  transaction: Transaction,
  transitions: readonly LockedTransition[],
) {
  const seenIdsBySessionId = await loadSeenIcebreakerIds(
    transaction,
    listSessionIds(transitions, 'icebreaker'),
  );
  const messages: MessageRow[] = [];
  const events: (UserEvent | MessageChange)[] = [];
  for (const transition of transitions) {
    const { session, effects } = transition;
    for (const effect of effects) {
      if (effect.type === 'icebreaker') {
        const row = createIcebreakerMessage(transition, effect, seenIdsBySessionId.get(session.id));
        messages.push(row);
        events.push({ messageId: row.id, userIds: listUserIds(session), change: 'created' });
      } else {
        events.push(...toUserEvents(session, effect));
      }
    }
  }
  await updateSessions(
    transaction,
    transitions.map(({ session }) => session),
  );
  await insertMessages(transaction, messages);
  await enqueueSessionPushes(transaction, {
    kind: 'reveal',
    sessionIds: listSessionIds(transitions, 'prompted'),
  });
  await publishEvents(transaction, events);
}

/** Applies due deadlines and then `input` to the sessions of the locked `conversations`. */
export async function applySessionInput(
  { clock, metrics }: Context,
  transaction: Transaction,
  conversations: readonly Conversation[],
  input: SessionInput,
): Promise<LockedTransition[]> {
  const sessions = await loadSessions(
    transaction,
    conversations.map(({ id }) => id),
  );
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const now = clock.now();
  const transitions = conversations.flatMap((conversation) => {
    const session = sessionsById.get(conversation.id);
    return session ? { ...transitionSession(session, input, now), conversation } : [];
  });
  await storeTransitions(
    transaction,
    transitions.filter(({ effects }) => effects.length > 0),
  );
  for (const session of sessions) {
    const dueAt = findDueDeadline(session, now)?.dueAt;
    if (dueAt) metrics.deadlineLagSeconds.observe((now.getTime() - dueAt.getTime()) / 1000);
  }
  return transitions;
}

/** Applies the due deadlines of a session that was read without a lock. False if none is due. */
export async function applyDueDeadlines(context: Context, session: SessionRecord) {
  if (!findDueDeadline(session, context.clock.now())) return false;
  await context.db.transaction().execute(async (transaction) => {
    const conversations = await lockConversations(transaction, [session.id]);
    await applySessionInput(context, transaction, conversations, { type: 'tick' });
  });
  return true;
}

/** Makes a read or write that depends on the user's live session independent of the sweep. */
export async function applyDueDeadlinesOfUser(context: Context, userId: string): Promise<void> {
  const session = await findLiveSession(context.db, userId);
  if (session) await applyDueDeadlines(context, session);
}

/**
 * Ends the user's live session, if any; with `partnerId`, only one with that partner.
 * The caller holds the user's lock, which excludes a new match and a reveal.
 */
export async function endLiveSession(
  context: Context,
  transaction: Transaction,
  userId: string,
  { reason, partnerId }: { reason: 'left' | 'blocked'; partnerId?: string },
): Promise<void> {
  const session = await findLiveSession(transaction, userId);
  if (!session || (partnerId !== undefined && session.partnerId !== partnerId)) return;
  const conversations = await lockConversations(transaction, [session.id]);
  await applySessionInput(context, transaction, conversations, { type: 'end', reason });
}

/** Returns the number of sessions that it locked. */
function sweepBatch(context: Context): Promise<number> {
  return context.db.transaction().execute(async (transaction) => {
    const now = context.clock.now();
    const conversations = await lockDueConversations(transaction, now, SWEEP_BATCH_SIZE);
    if (conversations.length > 0) {
      await applySessionInput(context, transaction, conversations, { type: 'tick' });
    }
    return conversations.length;
  });
}

export const sessionDeadlineSweep: Sweep = {
  name: 'sessionDeadlines',
  intervalMs: 250,
  run: (context) => repeatBatches(SWEEP_BATCH_SIZE, () => sweepBatch(context)),
};
