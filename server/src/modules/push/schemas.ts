import { z } from 'zod';
import { idSchema } from '../../validation.js';

/** APNs tokens are hexadecimal. FCM tokens are URL-safe Base64 with a colon. */
const DEVICE_TOKEN_PATTERN = /^[\w:.-]{1,1024}$/;

export const deviceTokenSchema = z.object({
  token: z.string().regex(DEVICE_TOKEN_PATTERN),
  platform: z.enum(['ios', 'android']),
});

const sessionPushKindSchema = z.enum(['match', 'reveal']);

export const sessionPushSchema = z.object({
  userId: idSchema,
  sessionId: idSchema,
  kind: sessionPushKindSchema,
});

export const sessionPushBatchSchema = z.object({
  sessionIds: z.array(idSchema),
  kind: sessionPushKindSchema,
});

export const threadPushSchema = z.object({ userId: idSchema, threadId: idSchema });

export type Device = z.infer<typeof deviceTokenSchema>;
export type SessionPushBatch = z.infer<typeof sessionPushBatchSchema>;
export type ThreadPush = z.infer<typeof threadPushSchema>;

/** It passes through Apple or Google, so it holds no message text and no hidden identity. */
export interface PushPayload {
  title: string;
  body: string;
  /** Tells the app which screen to open. */
  data: { kind: 'dm'; threadId: string } | { kind: SessionPushBatch['kind']; sessionId: string };
  /** How long the push service keeps trying to reach a device that is offline. */
  timeToLiveSeconds: number;
}
