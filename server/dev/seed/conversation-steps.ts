import { randomUUID } from 'node:crypto';
import type { ConversationKind } from '../../src/db/schema.generated.js';
import { LIMITS } from '../../src/limits.js';
import { loadSearchers } from '../../src/modules/matching/queries.js';
import { commitPairs } from '../../src/modules/matching/round.js';
import { getMatchStatus, requestMatch } from '../../src/modules/matching/service.js';
import { commitMessages } from '../../src/modules/messages/service.js';
import { answerIcebreaker, runSessionCommand } from '../../src/modules/sessions/service.js';
import { getSession } from '../../src/modules/sessions/views.js';
import { markThreadRead } from '../../src/modules/threads/service.js';
import { type SampleMediaName, storeSampleMedia } from '../sample-media.js';
import type { PastContext } from './past-context.js';

const SESSION_LINE_INTERVAL_SECONDS = 85;
const THREAD_LINE_INTERVAL_SECONDS = 60;

export type Line = [senderId: string, body: string | null, media?: SampleMediaName];

async function sendLine(
  context: PastContext,
  conversationKind: ConversationKind,
  conversationId: string,
  [senderId, body, mediaName]: Line,
) {
  const media = mediaName && (await storeSampleMedia(context, senderId, mediaName));
  const [outcome] = await commitMessages(context, [
    {
      conversationKind,
      conversationId,
      senderId,
      clientMessageId: randomUUID(),
      body,
      mediaKey: media?.key ?? null,
      replyToId: null,
    },
  ]);
  if (outcome?.type !== 'created')
    throw new Error('A seed message was rejected.', { cause: outcome });
  return outcome.message;
}

/** Sends `lines` and returns their messages. A sender has read all that precedes their line. */
export async function sendThreadLines(context: PastContext, threadId: string, lines: Line[]) {
  const messages = [];
  for (const line of lines) {
    const message = await sendLine(context, 'thread', threadId, line);
    await markThreadRead(context, line[0], threadId, message.sequence);
    context.clock.advance(THREAD_LINE_INTERVAL_SECONDS);
    messages.push(message);
  }
  return messages;
}

async function matchPair(context: PastContext, userIds: [string, string]): Promise<string> {
  for (const userId of userIds) await requestMatch(context, userId);
  const [first, second] = await loadSearchers(context.db, context.clock.now());
  if (first && second) {
    await context.db
      .transaction()
      .execute((transaction) => commitPairs(context, transaction, [[first, second]]));
  }
  const { liveSessionId } = await getMatchStatus(context, userIds[0]);
  if (!liveSessionId) throw new Error(`Users ${userIds.join(' and ')} were not matched.`);
  return liveSessionId;
}

/** The pair agrees on every ice-breaker but the second. */
async function answerIcebreakers(
  context: PastContext,
  sessionId: string,
  userIds: [string, string],
) {
  const { messages } = await getSession(context, userIds[0], sessionId);
  for (const message of messages) {
    if (message.kind !== 'icebreaker' || message.answers.me !== null) continue;
    for (const userId of userIds) {
      const answer = message.position !== 2 || userId === userIds[0];
      const { icebreakerId } = message;
      await answerIcebreaker(context, { userId, sessionId }, { icebreakerId, answer });
    }
  }
}

/** Runs a whole session up to a mutual reveal, and returns the id of its thread. */
export async function runRevealedSession(
  context: PastContext,
  userIds: [string, string],
  lines: Line[],
): Promise<string> {
  const sessionId = await matchPair(context, userIds);
  for (const userId of userIds) {
    await runSessionCommand(context, { userId, sessionId }, { type: 'start', userId });
  }
  for (const line of lines) {
    await answerIcebreakers(context, sessionId, userIds);
    await sendLine(context, 'session', sessionId, line);
    context.clock.advance(SESSION_LINE_INTERVAL_SECONDS);
  }
  context.clock.advance(
    LIMITS.sessionDurationSeconds - lines.length * SESSION_LINE_INTERVAL_SECONDS,
  );
  for (const userId of userIds) {
    await runSessionCommand(context, { userId, sessionId }, { type: 'vote', userId, reveal: true });
  }
  const { threadId } = await getSession(context, userIds[0], sessionId);
  if (!threadId) throw new Error(`Session ${sessionId} was not revealed.`);
  return threadId;
}
