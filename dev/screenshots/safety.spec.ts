import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/services/api/types';
import { type Backend, expect, setOffline, test } from '../../test/e2e/harness';
import { pressButton } from '../../test/e2e/steps/buttons';
import { createFollowThread, createNamedMember } from '../../test/e2e/steps/directMessages';
import { PAIRING_DELAY_SECONDS } from '../../test/e2e/steps/match';
import { publishPost } from '../../test/e2e/steps/posts';
import { uploadSample } from '../../test/e2e/steps/sampleMedia';
import { capture } from './capture';

type Sender = Awaited<ReturnType<typeof createNamedMember>>;

const SERVER_ERROR = {
  status: 500,
  json: { code: 'internal_error', message: 'Scripted failure.' },
};

const SPAM_POST = {
  body: 'Get 10,000 followers by Friday. Message me for prices.',
  sampleNames: ['city'],
} as const;

async function createSession(backend: Backend, members: [Sender, Sender]): Promise<string> {
  const [sender] = members;
  for (const member of members) await member.request('post', '/match-requests');
  await backend.advanceClock(PAIRING_DELAY_SECONDS);
  const { sessionId } = await sender.socket.waitForEvent('match.found');
  for (const member of members) {
    await member.request('post', '/sessions/{id}/start', { params: { id: sessionId } });
  }
  await sender.sendToSession(sessionId, 'hey');
  await sender.sendToSession(sessionId, 'can’t stay long, I have a maths test at school tomorrow');
  return sessionId;
}

async function createReports(backend: Backend): Promise<void> {
  const reporter = await createNamedMember(backend, 'Ana');
  const report = (body: Schemas['ReportInput']) => reporter.request('post', '/reports', { body });
  const sender = await createNamedMember(backend, 'Victor Hale');
  await sender.request('patch', '/me/profile', { body: { bio: 'Blunt, and proud of it.' } });
  const threadId = await createFollowThread(sender, reporter);
  await sender.sendToThread(threadId, 'Why aren’t you answering?');
  await reporter.sendToThread(threadId, 'I’m not interested. Please stop.');
  const message = await sender.sendToThread(threadId, 'You’re pathetic. I’ll keep writing.');
  await sender.sendToThread(threadId, { mediaKey: await uploadSample(sender, 'city') });
  const note = 'He has been at this for three days.';
  await report({ targetType: 'message', targetId: message.id, reason: 'harassment', note });
  const { id: postId } = await publishPost(await backend.createMember('Sam'), SPAM_POST);
  await report({ targetType: 'post', targetId: postId, reason: 'spam' });
  await report({ targetType: 'user', targetId: sender.id, reason: 'other' });
  const sessionId = await createSession(backend, [
    await createNamedMember(backend, 'Kit'),
    reporter,
  ]);
  await report({ targetType: 'session', targetId: sessionId, reason: 'minor' });
}

async function captureReport(page: Page, cardName: RegExp, name: string): Promise<void> {
  await pressButton(page, cardName);
  await expect(page.getByText(/^Suspended .*\.$/)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Take action' })).toBeVisible();
  await capture(page, name);
}

test('moderation', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createModerator('Mia'), { path: '/moderation' });
  await expect(page.getByText('All clear')).toBeVisible();
  await capture(page, 'queue-empty');
  await page.getByRole('radio', { name: 'Suspended' }).click();
  await capture(page, 'suspensions-empty');

  await createReports(backend);
  await page.getByRole('radio', { name: 'Open reports' }).click();
  await capture(page, 'queue');
  await captureReport(page, /^Someone under 18/, 'report-session');
  await pressButton(page, 'Dismiss');
  await capture(page, 'confirm-dismiss');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await captureReport(page, /^Spam/, 'report-post');
  await pressButton(page, 'Take action');
  await capture(page, 'report-actions');
  await pressButton(page, 'Suspend permanently');
  await capture(page, 'confirm-suspend');
  await pressButton(page, 'Suspend');
  await captureReport(page, /^Harassment/, 'report-message');
  await pressButton(page, 'Take action');
  await pressButton(page, 'Suspend for 7 days');
  await pressButton(page, 'Suspend');
  await captureReport(page, /^Something else, Victor/, 'report-profile');
  await pressButton(page, /^Harassment or hate, Suspended/);
  await capture(page, 'report-resolved');

  await page.goto('/moderation');
  await page.getByRole('radio', { name: 'Suspended' }).click();
  await capture(page, 'suspensions');
  await pressButton(page, 'Lift the suspension of Victor Hale');
  await capture(page, 'confirm-lift');
});

test('moderation while loading, failing and offline', async ({ backend, openApp }) => {
  const routePattern = `${backend.url}/moderation/**`;
  const reportPath = `/moderation/reports/${randomUUID()}`;
  const page = await openApp(await backend.createModerator('Mia'), { path: reportPath });
  await expect(page.getByText('This report is gone')).toBeVisible();
  await capture(page, 'report-gone');

  await page.route(routePattern, () => undefined);
  await page.goto(reportPath);
  await capture(page, 'report-loading', 1500);
  await page.goto('/moderation');
  await capture(page, 'queue-loading', 1500);

  await page.route(routePattern, (route) => route.fulfill(SERVER_ERROR));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture(page, 'queue-error');

  await page.unroute(routePattern);
  await setOffline(page, true);
  await pressButton(page, 'Try again');
  await capture(page, 'queue-offline');
});

test('safety sheet', async ({ backend, openApp }) => {
  await publishPost(await createNamedMember(backend, 'Theo Lindqvist'), SPAM_POST);
  const page = await openApp(await backend.createMember('Ana'), { path: '/feed' });
  await pressButton(page, 'Options for the post by Theo Lindqvist');
  await capture(page, 'sheet-menu');
  await pressButton(page, /^Block,/);
  await capture(page, 'sheet-block');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Options for the post by Theo Lindqvist');
  await pressButton(page, /^Report post/);
  await capture(page, 'sheet-reasons');
  await pressButton(page, 'Spam or a scam');
  await capture(page, 'sheet-details');
  await page.getByLabel('Add a note (optional)').fill('The same advert, every day this week.');
  await page.getByRole('switch', { name: /^Also block/ }).click();
  await page.route(`${backend.url}/reports`, (route) => route.fulfill(SERVER_ERROR));
  await pressButton(page, 'Send report');
  await capture(page, 'sheet-failed');
  await page.unroute(`${backend.url}/reports`);
  await pressButton(page, 'Send report');
  await capture(page, 'sheet-sent');
});

for (const [name, action] of [
  ['notice', 'suspendTemporarily'],
  ['notice-permanent', 'suspendPermanently'],
] as const) {
  test(`suspension ${name}`, async ({ backend, openApp }) => {
    const member = await backend.createMember('Ben');
    const moderator = await backend.createModerator('Mia');
    await moderator.request('post', '/reports', {
      body: { targetType: 'user', targetId: member.id, reason: 'harassment' },
    });
    const { items } = await moderator.request('get', '/moderation/reports');
    const id = `${items.find((report) => report.reportedPerson.id === member.id)?.id}`;
    await moderator.request('post', '/moderation/reports/{id}/resolution', {
      params: { id },
      body: { action },
    });

    const page = await openApp(member);
    await expect(page.getByText('Your account is suspended')).toBeVisible();
    await capture(page, name);
    await pressButton(page, 'Delete account');
    await capture(page, 'delete-account');
  });
}
