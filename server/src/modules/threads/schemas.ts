import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { createTextSchema, idSchema, timeSchema } from '../../validation.js';
import { messageSchema, participantSchema } from '../messages/schemas.js';
import { personSchema } from '../people/person.js';

export const threadSchema = z
  .object({
    id: idSchema,
    origin: z.enum(['match', 'follow']),
    state: z
      .enum(['open', 'unavailable', 'deleted'])
      .describe('`unavailable` after a block by either user; `deleted` once the partner is.'),
    partner: personSchema,
    myHandle: z.string().nullable().describe('Set when the partner sees the caller anonymously.'),
    sessionId: idSchema.nullable().describe('The latest revealed session, for its Common Card.'),
    sharedInterestCount: z.int().nullable(),
    lastMessage: messageSchema.nullable(),
    lastMessageAt: timeSchema.nullable(),
    lastSequence: z.int(),
    lastReadSequence: z.int(),
    partnerReadSequence: z.int().nullable().describe('Null when no read receipt may be shown.'),
    partnerReadAt: timeSchema.nullable(),
    unreadCount: z.int(),
    isRequest: z.boolean(),
    isMarkedUnread: z.boolean(),
    isMuted: z.boolean(),
  })
  .meta({ id: 'Thread' });

export const inboxQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'matches', 'unread', 'requests']).default('all'),
});

export const unreadSummarySchema = z
  .object({
    unreadCount: z.int().describe('Unread threads, not counting muted ones and requests.'),
    requestCount: z.int(),
  })
  .meta({ id: 'UnreadSummary' });

export const searchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(1, LIMITS.searchQueryMaxLength),
});

export const searchResultSchema = z
  .object({
    thread: threadSchema,
    message: messageSchema.nullable().describe("Null when the partner's name matched."),
  })
  .meta({ id: 'ThreadSearchResult' });

export const recipientQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(0, LIMITS.searchQueryMaxLength).default(''),
});

export const recipientSchema = z
  .object({ person: personSchema, isMatch: z.boolean() })
  .meta({ id: 'Recipient' });

export const threadLookupSchema = z
  .object({
    thread: threadSchema.nullable(),
    partner: personSchema,
    canMessage: z.boolean(),
    myHandle: threadSchema.shape.myHandle,
  })
  .meta({ id: 'ThreadLookup' });

export const threadChangesSchema = z
  .object({ isMarkedUnread: z.boolean(), isMuted: z.boolean(), isHidden: z.boolean() })
  .partial();

export const sequenceSchema = z.int32().min(0);
const sequenceParameterSchema = z.coerce.number().pipe(sequenceSchema);

export const historyQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional(),
  afterSequence: sequenceParameterSchema
    .optional()
    .describe('Selects the page that directly follows this sequence.'),
  aroundSequence: sequenceParameterSchema
    .optional()
    .describe('Selects the page that has this sequence in its middle.'),
});

export const historyPageSchema = createPageSchema(messageSchema)
  .extend({ hasNewer: z.boolean().describe('Newer messages exist; get them with afterSequence.') })
  .meta({ id: 'MessagePage' });

export const messageParamsSchema = z.object({ id: idSchema, messageId: idSchema });

const SINGLE_EMOJI_PATTERN = new RegExp('^\\p{RGI_Emoji}$', 'v');

export const reactionInputSchema = z.object({
  emoji: z
    .string()
    .refine((text) => SINGLE_EMOJI_PATTERN.test(text), 'must be exactly one emoji')
    .nullable(),
});

export type Thread = z.infer<typeof threadSchema>;
export type ThreadLookup = z.infer<typeof threadLookupSchema>;
export type InboxQuery = z.infer<typeof inboxQuerySchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

const threadId = idSchema;

export const threadEventSchemas = [
  z.object({ type: z.literal('dm.message'), threadId, message: messageSchema }),
  z.object({ type: z.literal('dm.updated'), threadId, message: messageSchema }),
  z.object({ type: z.literal('dm.read'), threadId, reader: participantSchema, sequence: z.int() }),
  z.object({ type: z.literal('thread.updated'), threadId }),
] as const;
