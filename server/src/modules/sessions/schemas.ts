import { z } from 'zod';
import { idSchema, timeSchema } from '../../validation.js';
import { interestSchema } from '../interests/schemas.js';
import { messageSchema, participantSchema } from '../messages/schemas.js';

const sessionStateSchema = z
  .enum(['card', 'active', 'revealPending', 'revealed', 'ended'])
  .meta({ id: 'SessionState' });

const summaryFields = {
  id: idSchema,
  state: sessionStateSchema,
  myAlias: z.string(),
  partnerAlias: z.string(),
  sharedInterests: z.array(interestSchema),
  matchedAt: timeSchema,
  threadId: idSchema.nullable().describe('Set once the state is `revealed`.'),
};

export const sessionSchema = z
  .object({
    ...summaryFields,
    autoStartAt: timeSchema,
    startedAt: timeSchema.nullable(),
    endsAt: timeSchema.nullable(),
    revealEndsAt: timeSchema.nullable(),
    ready: z.object({ me: z.boolean(), partner: z.boolean() }),
    isPartnerConnected: z.boolean(),
    isMuted: z.boolean(),
    myVote: z.boolean().nullable(),
    messages: z
      .array(messageSchema)
      .describe('Oldest first. Empty once `ended`; only the ice-breakers once `revealed`.'),
    serverTime: timeSchema,
  })
  .meta({ id: 'Session' });

export const recentSessionSchema = z
  .object({ ...summaryFields, isBlockedByMe: z.boolean() })
  .meta({ id: 'RecentSession' });

export const icebreakerAnswerSchema = z.object({ icebreakerId: idSchema, answer: z.boolean() });

const sessionId = idSchema;

export const sessionEventSchemas = [
  z.object({ type: z.literal('session.ready'), sessionId, participant: participantSchema }),
  z.object({
    type: z.literal('session.start'),
    sessionId,
    startedAt: timeSchema,
    endsAt: timeSchema,
    revealEndsAt: timeSchema,
  }),
  z.object({ type: z.literal('message'), sessionId, message: messageSchema }),
  z.object({ type: z.literal('icebreaker'), sessionId, message: messageSchema }),
  z.object({ type: z.literal('answer'), sessionId, message: messageSchema }),
  z.object({ type: z.literal('session.presence'), sessionId, isPartnerConnected: z.boolean() }),
  z.object({ type: z.literal('session.muted'), sessionId, isMuted: z.boolean() }),
  z.object({ type: z.literal('reveal.prompt'), sessionId, revealEndsAt: timeSchema }),
  z.object({ type: z.literal('reveal.vote'), sessionId, reveal: z.boolean() }),
  z.object({ type: z.literal('session.revealed'), sessionId, threadId: idSchema }),
  z.object({ type: z.literal('session.ended'), sessionId }),
] as const;

export type Session = z.infer<typeof sessionSchema>;
export type IcebreakerAnswer = z.infer<typeof icebreakerAnswerSchema>;
