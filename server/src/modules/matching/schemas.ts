import { z } from 'zod';
import { idSchema, timeSchema } from '../../validation.js';

export const matchRequestSchema = z
  .object({
    id: idSchema,
    state: z.enum(['searching', 'matched', 'expired', 'cancelled']),
    createdAt: timeSchema,
    expiresAt: timeSchema,
    sessionId: idSchema.nullable(),
  })
  .meta({ id: 'MatchRequest' });

export const matchStatusSchema = z
  .object({
    matchRequest: matchRequestSchema.nullable().describe("The caller's latest request."),
    liveSessionId: idSchema.nullable(),
  })
  .meta({ id: 'MatchStatus' });

export const matchingEventSchemas = [
  z.object({ type: z.literal('match.request'), matchRequest: matchRequestSchema }),
  z.object({ type: z.literal('match.found'), sessionId: idSchema }),
] as const;

export type MatchRequest = z.infer<typeof matchRequestSchema>;
export type MatchStatus = z.infer<typeof matchStatusSchema>;
