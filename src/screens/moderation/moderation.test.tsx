import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderApp, server } from '../../../test/support';
import { buildAccount } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/steps';
import { navigationRef } from '../../navigation/navigationRef';
import { refreshAccount } from '../../services/api/account';
import type { Schemas } from '../../services/api/types';

const RESOLUTION_PATH = '/moderation/reports/{id}/resolution';
const TIME = '2030-06-15T12:00:00.000Z';
const PERSON = { id: 'user-id', appearance: 'anonymous', name: 'Mint Otter', photo: null } as const;

const REPORT: Schemas['ReportDetail'] & Schemas['QueuedReport'] = {
  id: 'report-id',
  targetType: 'message',
  reason: 'harassment',
  note: 'Third time today',
  state: 'open',
  action: null,
  createdAt: TIME,
  reportedPerson: PERSON,
  excerpt: null,
  reportCount: 1,
  isSuspended: false,
  availableActions: ['dismiss', 'removeContent', 'suspendTemporarily', 'suspendPermanently'],
  evidence: [
    {
      position: 0,
      kind: 'message',
      author: 'reported',
      title: null,
      body: 'An insult',
      media: [],
      isTarget: true,
      createdAt: TIME,
    },
  ],
  otherReports: [],
};

function respondWithQueue(items: Schemas['QueuedReport'][]): void {
  server.respond('get', '/moderation/reports', { items, nextCursor: null });
}

async function openQueue(): Promise<void> {
  respondWithQueue([REPORT]);
  server.respond('get', '/moderation/reports/{id}', REPORT);
  await renderApp({ account: buildAccount({ role: 'moderator' }) });
  act(() => navigationRef.navigate('ModerationQueue'));
}

async function openReport(): Promise<void> {
  await openQueue();
  await pressButton(/Harassment or hate, Mint Otter/);
}

describe('the moderation queue', () => {
  it('shows a report with its note and the reported message', async () => {
    await openReport();

    expect(await screen.findByText('An insult')).toBeOnTheScreen();
    expect(screen.getByText('Reported message')).toBeOnTheScreen();
    expect(screen.getByText('“Third time today”')).toBeOnTheScreen();
  });

  it('sends an action only after confirmation, then returns to the refreshed queue', async () => {
    server.respond('post', RESOLUTION_PATH, undefined);
    await openReport();
    await pressButton('Take action');
    await pressButton('Suspend for 7 days');
    expect(server.getRequests('post', RESOLUTION_PATH)).toEqual([]);
    respondWithQueue([]);

    await pressButton('Suspend');

    expect(await screen.findByText('All clear')).toBeOnTheScreen();
    expect(server.getRequests('post', RESOLUTION_PATH)).toMatchObject([
      { body: { action: 'suspendTemporarily' } },
    ]);
  });

  it('shows the outcome when another moderator acted first', async () => {
    await openReport();
    await pressButton('Dismiss');
    server.reject('post', RESOLUTION_PATH, 409, { code: 'report_resolved' });
    const resolvedReport = { ...REPORT, state: 'actioned', action: 'removeContent' } as const;
    server.respond('get', '/moderation/reports/{id}', resolvedReport);

    await pressButton('Dismiss report');

    expect(await screen.findByText('Resolved: Content removed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take action' })).toBeNull();
  });

  it('lifts a suspension after confirmation', async () => {
    const items = [{ person: PERSON, reason: 'spam', endsAt: null }];
    server.respond('get', '/moderation/suspensions', { items, nextCursor: null });
    server.respond('delete', '/moderation/suspensions/{id}', undefined);
    await openQueue();
    await userEvent.press(await screen.findByRole('radio', { name: 'Suspended' }));
    await pressButton('Lift the suspension of Mint Otter');
    server.respond('get', '/moderation/suspensions', { items: [], nextCursor: null });

    await pressButton('Lift suspension');

    expect(await screen.findByText('No one is suspended')).toBeOnTheScreen();
  });
});

describe('the suspension notice', () => {
  async function openNotice(endsAt: string | null = null): Promise<void> {
    await renderApp();
    const suspension = { reason: 'spam', endsAt, contact: 'help@example.com' };
    server.reject('get', '/me', 403, { code: 'suspended', suspension });
    await act(refreshAccount);
    await screen.findByRole('heading', { name: 'Your account is suspended' });
  }

  it('replaces the app with the reason, the end date and the contact', async () => {
    await openNotice(TIME);

    expect(screen.getByText('Spam or a scam')).toBeOnTheScreen();
    expect(screen.getByText(/^Until 1[56] Jun 2030/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /help@example.com/ })).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('deletes the account only after the word is typed', async () => {
    server.respond('delete', '/me', undefined);
    await openNotice();
    await pressButton('Delete account');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete ');

    await pressButton('Delete my account');

    expect(await screen.findByLabelText('Your e-mail')).toBeOnTheScreen();
  });

  it('stays signed in when the deletion fails', async () => {
    server.reject('delete', '/me', 500, { code: 'internal_error' });
    await openNotice();
    await pressButton('Delete account');
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');

    await pressButton('Delete my account');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });
});
