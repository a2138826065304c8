import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { afterAll } from 'vitest';
import type { ApiClient } from '../../dev/api-client.js';
import { setUpTestServer } from '../support/test-server.js';

interface GorushNotification {
  notif_id: string;
  tokens: string[];
  platform: number;
  message: string;
}

/** Answers as Gorush does in sync mode with its default `hide_token`. */
async function startGateway() {
  const notifications: GorushNotification[] = [];
  /** A string is an APNs or FCM error for that token. A number is the status of the whole request. */
  const failuresByToken = new Map<string, string | number>();

  const httpServer = createServer((request, response) => {
    void json(request).then((body) => {
      const batch = (body as { notifications: GorushNotification[] }).notifications;
      if (request.method !== 'POST' || request.url !== '/api/push') response.statusCode = 404;
      else notifications.push(...batch);
      const logs = batch.flatMap(({ notif_id, tokens: [token = ''], platform, message }) => {
        const error = failuresByToken.get(token);
        if (typeof error === 'number') response.statusCode = error;
        if (typeof error !== 'string') return [];
        const maskedToken = token.replace(/^.{4}|.{4}$/g, '****');
        const platformName = platform === 1 ? 'ios' : 'android';
        return {
          notif_id,
          type: 'failed-push',
          platform: platformName,
          token: maskedToken,
          message,
          error,
        };
      });
      response.end(JSON.stringify({ success: 'ok', counts: batch.length, logs }));
    });
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void httpServer.close());

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    failuresByToken,
    listNotifications: (token: string) =>
      notifications.filter(({ tokens }) => tokens.includes(token)),
  };
}

export async function setUpPushServer() {
  const gateway = await startGateway();
  const server = await setUpTestServer({
    environment: { PUSH_GATEWAY_URL: gateway.url, LOG_LEVEL: 'silent' },
  });
  return { gateway, server };
}

export async function registerDevice(
  client: ApiClient,
  platform = 'ios',
  token: string = randomUUID(),
) {
  const { status } = await client.put('/me/device-token', { token, platform });
  if (status !== 204) throw new Error(`PUT /me/device-token answered ${status}.`);
  return token;
}
