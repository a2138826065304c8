import { z } from 'zod';
import { idSchema, timeSchema } from '../../validation.js';
import { interestSchema } from '../interests/schemas.js';
import { mediaRefSchema, mediaTypeSchema } from '../media/schemas.js';

/** Conversations attribute everything to `me` or `partner`, never to a user id. */
export const participantSchema = z.enum(['me', 'partner']).meta({ id: 'Participant' });

const messageFields = {
  id: idSchema,
  sequence: z.int().describe('1 for the first message of a conversation, then without gaps.'),
  sentAt: timeSchema,
};

const replyPreviewSchema = z
  .object({
    id: idSchema,
    sequence: z.int(),
    sender: participantSchema,
    body: z.string().nullable(),
    mediaType: mediaTypeSchema.nullable(),
    isUnsent: z.boolean(),
  })
  .meta({ id: 'ReplyPreview' });

const textMessageSchema = z
  .object({
    kind: z.literal('text'),
    ...messageFields,
    sender: participantSchema,
    clientMessageId: z.string().nullable().describe("Null on the partner's messages."),
    body: z.string().nullable(),
    media: mediaRefSchema.nullable(),
    replyTo: replyPreviewSchema.nullable(),
    reactions: z.object({ me: z.string().nullable(), partner: z.string().nullable() }),
    isUnsent: z.boolean(),
  })
  .meta({ id: 'TextMessage' });

const icebreakerMessageSchema = z
  .object({
    kind: z.literal('icebreaker'),
    ...messageFields,
    icebreakerId: idSchema,
    question: z.string(),
    interest: interestSchema.nullable(),
    position: z.int().describe('1 for the first ice-breaker of its session.'),
    answers: z.object({
      me: z.boolean().nullable(),
      partner: z.boolean().nullable().describe('Null until both have answered.'),
    }),
  })
  .meta({ id: 'IcebreakerMessage' });

const revealMessageSchema = z
  .object({
    kind: z.literal('reveal'),
    ...messageFields,
    sessionId: idSchema,
    myAlias: z.string(),
    partnerAlias: z.string(),
  })
  .meta({ id: 'RevealMessage' });

export const messageSchema = z
  .discriminatedUnion('kind', [textMessageSchema, icebreakerMessageSchema, revealMessageSchema])
  .meta({ id: 'Message' });

// The JSON columns of the messages table. Their records are keyed by user id.

export const icebreakerDetailsSchema = z.object({
  icebreakerId: idSchema,
  interestId: idSchema.nullable(),
  position: z.int(),
  answers: z.record(z.string(), z.boolean()),
});

export const revealDetailsSchema = z.object({
  sessionId: idSchema,
  aliases: z.record(z.string(), z.string()),
});

export const reactionsSchema = z.record(z.string(), z.string());

export type Message = z.infer<typeof messageSchema>;
export type IcebreakerDetails = z.infer<typeof icebreakerDetailsSchema>;
export type RevealDetails = z.infer<typeof revealDetailsSchema>;
