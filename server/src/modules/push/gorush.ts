import { z } from 'zod';
import type { Device, PushPayload } from './schemas.js';

const GATEWAY_TIMEOUT_MS = 10_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 } as const;

/** The channel that the app creates. */
const ANDROID_CHANNEL_ID = 'conversations';

/** The APNs reasons and FCM messages which say that a token will never work again. */
const DEAD_TOKEN_PATTERN =
  /Unregistered|BadDeviceToken|ExpiredToken|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

const responseSchema = z.object({
  logs: z.array(z.object({ type: z.string(), token: z.string(), error: z.string() })).nullish(),
});

interface Gateway {
  gatewayUrl: string;
  /** The iOS bundle identifier. */
  topic: string;
}

function toNotification({ topic }: Gateway, { token, platform }: Device, payload: PushPayload) {
  const { title, body, data } = payload;
  return {
    tokens: [token],
    platform: GORUSH_PLATFORMS[platform],
    topic,
    title,
    message: body,
    data,
    android: { notification: { channel_id: ANDROID_CHANNEL_ID } },
  };
}

export async function postToGorush(
  gateway: Gateway,
  devices: readonly Device[],
  payload: PushPayload,
) {
  const response = await fetch(new URL('/api/push', gateway.gatewayUrl), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      notifications: devices.map((device) => toNotification(gateway, device, payload)),
    }),
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`The push gateway answered with status ${response.status}.`);
  const { logs } = responseSchema.parse(JSON.parse(responseText));
  const failures = (logs ?? []).filter((entry) => entry.type === 'failed-push');
  const deadTokens = failures
    .filter((failure) => DEAD_TOKEN_PATTERN.test(failure.error))
    .map((failure) => failure.token);
  return { deadTokens, failureCount: failures.length - deadTokens.length };
}
