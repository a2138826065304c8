import { z } from 'zod';
import { addSeconds } from '../../clock.js';
import type { Device, PushPayload } from './schemas.js';

// Gorush reports failures only with `core.sync: true`. Without it, every send looks successful.

const GATEWAY_TIMEOUT_MS = 10_000;
const PLATFORM_IOS = 1;
const PLATFORM_ANDROID = 2;

/** The channel that the app creates. */
const ANDROID_CHANNEL_ID = 'conversations';

/** The APNs reasons and FCM messages which say that a token will never work again. */
const DEAD_TOKEN_PATTERN =
  /Unregistered|BadDeviceToken|ExpiredToken|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

/** Gorush masks the token in its log entries by default, so `notif_id` identifies the device. */
const responseSchema = z.object({
  logs: z
    .array(z.object({ type: z.string(), notif_id: z.string().optional(), error: z.string() }))
    .nullish(),
});

interface GorushRequest {
  gatewayUrl: string;
  bundleId: string;
  devices: readonly Device[];
  payload: PushPayload;
  now: Date;
}

function getPlatformFields({ payload, bundleId, now }: GorushRequest, { platform }: Device) {
  const { data, timeToLiveSeconds } = payload;
  // A later notification of a conversation replaces the earlier one, so a retry shows no duplicate.
  const conversationId = data.kind === 'dm' ? data.threadId : data.sessionId;
  switch (platform) {
    case 'ios':
      return {
        platform: PLATFORM_IOS,
        // Only for APNs: on Android, `topic` would broadcast to the FCM topic of that name.
        topic: bundleId,
        push_type: 'alert',
        collapse_id: conversationId,
        expiration: Math.ceil(addSeconds(now, timeToLiveSeconds).getTime() / 1000),
      };
    case 'android':
      return {
        platform: PLATFORM_ANDROID,
        android: {
          ttl: `${timeToLiveSeconds}s`,
          notification: { channel_id: ANDROID_CHANNEL_ID, tag: conversationId },
        },
      };
  }
}

function toNotification(request: GorushRequest, device: Device, index: number) {
  const { title, body, data } = request.payload;
  return {
    notif_id: String(index),
    tokens: [device.token],
    title,
    message: body,
    sound: 'default',
    priority: 'high',
    // expo-notifications reads a notification's data from the key `body`.
    data: { body: data },
    ...getPlatformFields(request, device),
  };
}

/** Returns the tokens that are no longer valid, and the errors that a retry could resolve. */
export async function postToGorush(request: GorushRequest) {
  const { gatewayUrl, devices } = request;
  const response = await fetch(`${gatewayUrl.replace(/\/$/, '')}/api/push`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      notifications: devices.map((device, index) => toNotification(request, device, index)),
    }),
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`The push gateway answered with status ${response.status}.`);

  const { logs } = responseSchema.parse(JSON.parse(responseText));
  const deadTokens: string[] = [];
  const errors: string[] = [];
  for (const entry of logs ?? []) {
    if (entry.type !== 'failed-push') continue;
    const device = devices[Number(entry.notif_id)];
    if (device && DEAD_TOKEN_PATTERN.test(entry.error)) deadTokens.push(device.token);
    // An APNs transport error quotes its URL, which ends in the token.
    else errors.push(device ? entry.error.replaceAll(device.token, '[token]') : entry.error);
  }
  return { deadTokens, errors };
}
