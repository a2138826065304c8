import type { Context } from '../context.js';
import { ApiError } from '../errors.js';
import {
  commitMessages,
  type MessageDraft,
  type SendOutcome,
} from '../modules/messages/service.js';
import { parseInput } from '../validation.js';
import { createBatchQueue } from './batch-queue.js';
import { toConversationFields, toMessageEvent } from './message-events.js';
import {
  directMessageFrameSchema,
  sessionMessageFrameSchema,
  type FrameEnvelope,
} from './protocol.js';
import type { ClientSocket } from './socket-registry.js';
import { createTokenBuckets } from './token-bucket.js';

const BURST_MESSAGE_COUNT = 30;
const MESSAGES_PER_SECOND = 3;

/** Concurrent transactions. A conversation always uses the same queue, which keeps its order. */
const QUEUE_COUNT = 4;
const MAX_QUEUE_LENGTH = 20_000;

type SendEnvelope = Extract<FrameEnvelope, { type: 'message.send' }>;

interface PendingMessage {
  socket: ClientSocket;
  draft: MessageDraft;
}

function parseDraft(senderId: string, envelope: SendEnvelope, frame: unknown): MessageDraft {
  const { clientMessageId } = envelope;
  if (envelope.sessionId !== undefined) {
    const { sessionId, body } = parseInput(sessionMessageFrameSchema, frame);
    return {
      conversationId: sessionId,
      conversationKind: 'session',
      senderId,
      clientMessageId,
      body,
      mediaKey: null,
      replyToId: null,
    };
  }
  const {
    threadId,
    body,
    mediaKey = null,
    replyToId = null,
  } = parseInput(directMessageFrameSchema, frame);
  return {
    conversationId: threadId,
    conversationKind: 'thread',
    senderId,
    clientMessageId,
    body: body || null,
    mediaKey,
    replyToId,
  };
}

/** Handles `message.send`: validates, limits, group-commits, then acknowledges and delivers. */
export function createMessageSender(context: Context) {
  const { sockets, logger, metrics, clock, config } = context;
  const buckets = createTokenBuckets(
    clock,
    BURST_MESSAGE_COUNT * config.RATE_LIMIT_MULTIPLIER,
    MESSAGES_PER_SECOND * config.RATE_LIMIT_MULTIPLIER,
  );

  function sendError(socket: ClientSocket, clientMessageId: string, { code, message }: ApiError) {
    sockets.send(socket, { type: 'message.error', clientMessageId, code, message });
  }

  function reportOutcome({ socket, draft }: PendingMessage, outcome: SendOutcome): void {
    const { clientMessageId, senderId } = draft;
    if (outcome.type === 'rejected') return sendError(socket, clientMessageId, outcome.error);
    const { message } = outcome;
    sockets.send(socket, {
      type: 'message.ack',
      clientMessageId,
      ...toConversationFields(draft),
      message,
    });
    if (outcome.type === 'duplicate') return;
    sockets.sendToUser(outcome.partnerId, toMessageEvent(draft, outcome.partnerMessage, 'created'));
    sockets.sendToUser(senderId, toMessageEvent(draft, message, 'created'), socket);
  }

  async function commitBatch(batch: PendingMessage[]): Promise<void> {
    const outcomes = await commitMessages(
      context,
      batch.map(({ draft }) => draft),
    );
    metrics.messageCount.inc(outcomes.filter((outcome) => outcome.type === 'created').length);
    outcomes.forEach((outcome, index) => {
      const pendingMessage = batch[index];
      if (pendingMessage) reportOutcome(pendingMessage, outcome);
    });
  }

  function rejectBatch(error: unknown, batch: PendingMessage[]): void {
    logger.error({ error, messageCount: batch.length }, 'Committing messages failed');
    for (const { socket, draft } of batch)
      sendError(socket, draft.clientMessageId, createRetryError());
  }

  const queues = Array.from({ length: QUEUE_COUNT }, () =>
    createBatchQueue(commitBatch, rejectBatch),
  );

  function enqueueMessage(socket: ClientSocket, draft: MessageDraft): void {
    const queue = queues[parseInt(draft.conversationId.slice(-2), 16) % QUEUE_COUNT];
    if (!queue || queue.getLength() >= MAX_QUEUE_LENGTH) throw createRetryError();
    queue.push({ socket, draft });
  }

  return {
    handleFrame(
      socket: ClientSocket,
      senderId: string,
      envelope: SendEnvelope,
      frame: unknown,
    ): void {
      try {
        if (!buckets.takeToken(senderId)) {
          throw new ApiError(
            'rate_limited',
            `The limit is a burst of ${BURST_MESSAGE_COUNT} messages, then ${MESSAGES_PER_SECOND} a second.`,
          );
        }
        enqueueMessage(socket, parseDraft(senderId, envelope, frame));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        sendError(socket, envelope.clientMessageId, error);
      }
    },
    deleteFullBuckets: () => buckets.deleteFullBuckets(),
    waitUntilIdle: () => Promise.all(queues.map((queue) => queue.waitUntilIdle())),
  };
}

function createRetryError(): ApiError {
  return new ApiError(
    'service_unavailable',
    'The message may not be stored. Send it again with the same clientMessageId.',
  );
}
