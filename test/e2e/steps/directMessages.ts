import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import samples from '../../../server/dev/media-samples/samples.json';
import { LIMITS } from '../../../src/services/api/limits.generated';
import type { Backend, TestUser } from '../harness';
import { REPOSITORY_DIRECTORY } from '../harness/paths';
import { getButton, PAIRING_DELAY_SECONDS } from './match';

const SAMPLE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server/dev/media-samples');

type MessageContent = { body?: string; mediaKey?: string; replyToId?: string };

/** A member who writes through the API instead of a phone. */
export type Sender = Awaited<ReturnType<typeof connectSender>>;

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

  async function uploadSample(name: keyof typeof samples): Promise<MessageContent> {
    const sample = samples[name];
    const body = new FormData();
    if ('waveform' in sample) body.append('waveform', sample.waveform.join(','));
    body.append('file', new Blob([await readFile(path.join(SAMPLE_DIRECTORY, sample.fileName))]));
    return { mediaKey: (await user.request('post', '/media', { body })).key };
  }

  return { ...user, socket, sendToThread, sendToSession, uploadSample };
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
