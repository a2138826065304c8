import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../dev/api-client.js';
import { issueToken } from '../../src/modules/auth/tokens.js';
import { threadPushSweep } from '../../src/modules/push/thread-pushes.js';
import { retryFailedJobs } from '../support/jobs.js';
import { createMember } from '../support/members.js';
import { createStrangerThread, createThread, sendDirectMessage } from '../support/threads.js';
import { registerDevice, setUpPushServer } from './gateway.js';

const { server, gateway } = await setUpPushServer();
const PUSH_DELAY_SECONDS = 3;
const MESSAGE_TEXT = 'A private sentence';

async function sendToDevice(platform = 'ios', create = createThread) {
  const thread = await create(server);
  const token = await registerDevice(thread.recipient, platform);
  const message = await sendDirectMessage(thread.sender, thread.threadId, MESSAGE_TEXT);
  return { ...thread, token, message };
}

type Scenario = Awaited<ReturnType<typeof sendToDevice>>;

async function deliverPushes(): Promise<void> {
  await server.advanceTime(PUSH_DELAY_SECONDS);
  await server.runJobs();
}

describe('an unread direct message', () => {
  it('is announced to an iPhone under the visible name, without its text', async () => {
    const { sender, threadId, token } = await sendToDevice('ios');

    await deliverPushes();

    expect(gateway.listNotifications(token)).toEqual([
      {
        notif_id: '0',
        tokens: [token],
        platform: 1,
        topic: 'app.quindi',
        push_type: 'alert',
        priority: 'high',
        sound: 'default',
        title: sender.handle,
        message: 'Sent you a message',
        data: { body: { kind: 'dm', threadId } },
        collapse_id: threadId,
        expiration: server.clock.now().getTime() / 1000 + 86_400,
      },
    ]);
  });

  it('is announced to Android on the channel of the app, and to no FCM topic', async () => {
    const { threadId, token } = await sendToDevice('android');

    await deliverPushes();

    const [notification] = gateway.listNotifications(token);
    expect(notification).toMatchObject({
      platform: 2,
      data: { body: { kind: 'dm', threadId } },
      android: { ttl: '86400s', notification: { channel_id: 'conversations', tag: threadId } },
    });
    expect(notification).not.toHaveProperty('topic');
  });

  it('is announced once for a burst, also when sweeps overlap', async () => {
    const { sender, threadId, token } = await sendToDevice();
    await sendDirectMessage(sender, threadId, 'And another');
    server.clock.advance(PUSH_DELAY_SECONDS);

    await Promise.all([threadPushSweep.run(server.context), threadPushSweep.run(server.context)]);
    await deliverPushes();

    expect(gateway.listNotifications(token)).toHaveLength(1);
  });

  it('is not announced to its sender', async () => {
    const token = await registerDevice((await sendToDevice()).sender);

    await deliverPushes();

    expect(gateway.listNotifications(token)).toEqual([]);
  });

  it('is not announced while it is a request', async () => {
    const { token } = await sendToDevice('ios', createStrangerThread);

    await deliverPushes();

    expect(gateway.listNotifications(token)).toEqual([]);
  });

  it.each(
    Object.entries<(scenario: Scenario) => Promise<unknown>>({
      'it is read': ({ recipient, threadId }) =>
        recipient.post(`/threads/${threadId}/read`, { sequence: 1 }),
      'it is unsent': ({ sender, threadId, message }) =>
        sender.delete(`/threads/${threadId}/messages/${message.id}`),
      'the thread is muted': ({ recipient, threadId }) =>
        recipient.patch(`/threads/${threadId}`, { isMuted: true }),
      'the sender is muted': ({ recipient, sender }) => recipient.put(`/users/${sender.id}/mute`),
      'the sender is blocked': ({ recipient, sender }) =>
        recipient.post(`/users/${sender.id}/block`),
      'the toggle is off': ({ recipient }) =>
        recipient.patch('/me/profile', { notifiesDirectMessages: false }),
      'the device signs out': ({ recipient }) => recipient.post('/auth/signout'),
      'a second account signs in on the device': async ({ token }) =>
        registerDevice(await createMember(server), 'ios', token),
      'the device gets a new token': ({ recipient }) => registerDevice(recipient),
    }),
  )('is not announced once %s', async (_description, act) => {
    const scenario = await sendToDevice();
    await server.advanceTime(PUSH_DELAY_SECONDS);

    await act(scenario);
    await server.runJobs();

    expect(gateway.listNotifications(scenario.token)).toEqual([]);
  });
});

describe('a gateway failure', () => {
  it.each([
    ['ios', 'Unregistered'],
    ['ios', 'BadDeviceToken'],
    ['android', 'Requested entity was not found.'],
    ['android', 'NotRegistered'],
  ])('drops only the %s token that failed with "%s"', async (platform, error) => {
    const { sender, recipient, threadId, token: validToken } = await sendToDevice();
    const otherDevice = createApiClient(server.url, await issueToken(server.context, recipient.id));
    const deadToken = await registerDevice(otherDevice, platform);
    gateway.failuresByToken.set(deadToken, error);
    await deliverPushes();
    await retryFailedJobs(server);

    await sendDirectMessage(sender, threadId, 'Again');
    await deliverPushes();

    expect(gateway.listNotifications(deadToken)).toHaveLength(1);
    expect(gateway.listNotifications(validToken)).toHaveLength(2);
  });

  it.each([503, 'ServiceUnavailable'])('of %s is retried until it succeeds', async (failure) => {
    const { token } = await sendToDevice();
    gateway.failuresByToken.set(token, failure);
    await deliverPushes();
    gateway.failuresByToken.delete(token);

    await retryFailedJobs(server);
    await retryFailedJobs(server);

    expect(gateway.listNotifications(token)).toHaveLength(2);
  });
});

it.each([
  { token: '', platform: 'ios' },
  { token: 'a/b', platform: 'ios' },
  { token: 'abc', platform: 'web' },
])('rejects the registration %j', async (body) => {
  const member = await createMember(server);

  expect((await member.put('/me/device-token', body)).status).toBe(422);
});
