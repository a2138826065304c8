import { z } from 'zod';
import { errorCodeSchema } from '../errors.js';
import { LIMITS } from '../limits.js';
import { matchingEventSchemas } from '../modules/matching/schemas.js';
import { messageSchema } from '../modules/messages/schemas.js';
import { sessionEventSchemas } from '../modules/sessions/schemas.js';
import { threadEventSchemas } from '../modules/threads/schemas.js';
import { createTextSchema, idSchema, keySchema, timeSchema } from '../validation.js';

export const CLOSE_CODES = {
  malformedFrame: 1008,
  unavailable: 1012,
  unauthorized: 4401,
  suspended: 4403,
} as const;

export type CloseReason = keyof typeof CLOSE_CODES;

const sendFields = { type: z.literal('message.send'), clientMessageId: keySchema };

export const sessionMessageFrameSchema = z.object({
  ...sendFields,
  sessionId: idSchema,
  body: createTextSchema(1, LIMITS.sessionMessageMaxLength),
});

export const directMessageFrameSchema = z
  .object({
    ...sendFields,
    threadId: idSchema,
    body: createTextSchema(0, LIMITS.directMessageMaxLength).nullish(),
    mediaKey: keySchema.nullish(),
    replyToId: idSchema.nullish(),
  })
  .refine((frame) => frame.body || frame.mediaKey, {
    path: ['body'],
    message: 'must not be empty without a mediaKey',
  });

const conversationFields = { sessionId: idSchema.optional(), threadId: idSchema.optional() };

const controlFrameSchemas = [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('typing'), ...conversationFields }),
] as const;

/** A frame that fails this closes its socket. The rest of `message.send` fails with `message.error`. */
export const frameEnvelopeSchema = z.discriminatedUnion('type', [
  z.object({
    type: sendFields.type,
    clientMessageId: z.string(),
    sessionId: z.unknown().optional(),
  }),
  ...controlFrameSchemas,
]);

export const clientFrameSchema = z.union([
  ...controlFrameSchemas,
  sessionMessageFrameSchema,
  directMessageFrameSchema,
]);

const eventSchemas = [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('account.updated') }),
  z.object({ type: z.literal('typing'), ...conversationFields }),
  z.object({
    type: z.literal('message.ack'),
    clientMessageId: z.string(),
    ...conversationFields,
    message: messageSchema,
  }),
  z.object({
    type: z.literal('message.error'),
    clientMessageId: z.string(),
    code: errorCodeSchema,
    message: z.string(),
  }),
  ...matchingEventSchemas,
  ...sessionEventSchemas,
  ...threadEventSchemas,
];

export const serverEventSchema = z.union(
  eventSchemas.map((schema: z.ZodObject) => schema.extend({ serverTime: timeSchema })),
);

/** An event before the socket layer adds `serverTime`. */
export type ServerEvent = z.infer<(typeof eventSchemas)[number]>;
export type ClientFrame = z.input<typeof clientFrameSchema>;
export type FrameEnvelope = z.infer<typeof frameEnvelopeSchema>;
