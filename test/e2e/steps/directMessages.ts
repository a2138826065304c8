import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import { LIMITS } from '../../../src/services/api/limits.generated';
import type { Backend, TestUser } from '../harness';
import { getButton } from './buttons';
import { PAIRING_DELAY_SECONDS } from './match';
import { uploadSample } from './sampleMedia';

const SCROLL_STEP_COUNT = 10;

type MessageContent = { body?: string; mediaKey?: string; replyToId?: string };

/** A member who writes through the API instead of a phone. */
type Sender = Awaited<ReturnType<typeof connectSender>>;

export async function connectSender(user: TestUser) {
  const socket = await user.openSocket();

  async function sendToThread(threadId: string, content: string | MessageContent) {
    const fields = typeof content === 'string' ? { body: content } : content;
    socket.send({ type: 'message.send', clientMessageId: randomUUID(), threadId, ...fields });
    return (await socket.waitForEvent('message.ack')).message;
  }

  async function sendToSession(sessionId: string, body: string): Promise<void> {
    socket.send({ type: 'message.send', clientMessageId: randomUUID(), sessionId, body });
    await socket.waitForEvent('message.ack');
  }

  async function sendSample(threadId: string, name: Parameters<typeof uploadSample>[1]) {
    return sendToThread(threadId, { mediaKey: await uploadSample(user, name) });
  }

  return { ...user, socket, sendToThread, sendToSession, sendSample };
}

export async function createNamedMember(backend: Backend, displayName: string): Promise<Sender> {
  const member = await backend.createMember(displayName);
  await member.request('patch', '/me/profile', { body: { isAnonymous: false } });
  return connectSender(member);
}

/** Both users follow each other, so the thread is a request for neither. */
export async function createFollowThread(first: TestUser, second: TestUser): Promise<string> {
  await first.request('put', '/users/{id}/follow', { params: { id: second.id } });
  await second.request('put', '/users/{id}/follow', { params: { id: first.id } });
  return (await first.request('post', '/threads', { body: { userId: second.id } })).id;
}

/** Runs a session in which the two say `lines` in turn and reveal. Returns their thread's id. */
export async function createMatchThread(
  backend: Backend,
  pair: [Sender, Sender],
  lines: string[] = [],
): Promise<string> {
  const [first, second] = pair;
  for (const member of pair) await member.request('post', '/match-requests');
  await backend.advanceClock(PAIRING_DELAY_SECONDS);
  const { sessionId } = await first.socket.waitForEvent('match.found');
  await second.socket.waitForEvent('match.found');
  const params = { id: sessionId };
  await first.request('post', '/sessions/{id}/start', { params });
  const { messages } = await second.request('post', '/sessions/{id}/start', { params });

  const icebreakerId =
    messages.find((message) => message.kind === 'icebreaker')?.icebreakerId ?? '';
  for (const member of pair) {
    await member.request('post', '/sessions/{id}/answers', {
      params,
      body: { icebreakerId, answer: true },
    });
  }
  for (const [index, line] of lines.entries()) {
    await (index % 2 === 0 ? first : second).sendToSession(sessionId, line);
  }
  await backend.advanceClock(LIMITS.sessionDurationSeconds);
  for (const member of pair) {
    await member.request('post', '/sessions/{id}/reveal', { params, body: { reveal: true } });
  }
  return (await first.request('post', '/threads', { body: { userId: second.id } })).id;
}

/** Long-presses `target`, and waits for the menu that this opens. */
export async function openMenu(page: Page, target: Locator): Promise<void> {
  await target.hover();
  await page.mouse.down();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await page.mouse.up();
}

export function getMessageList(page: Page): Locator {
  return page.getByTestId('message-list');
}

/** Scrolls in several steps, as a finger does. A negative `distance` goes to older messages. */
export async function scrollMessages(page: Page, distance: number): Promise<void> {
  await getMessageList(page).hover();
  for (let step = 0; step < SCROLL_STEP_COUNT; step += 1) {
    await page.mouse.wheel(0, distance / SCROLL_STEP_COUNT);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export function getThreadRow(page: Page, partnerName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${partnerName}, `) });
}
