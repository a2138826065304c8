import { screen, waitFor } from '@testing-library/react-native';
import { renderApp, server, setOffline } from '../../../test/support';
import {
  addSeconds,
  buildMatchRequest,
  buildSession,
  SESSION_ID,
} from '../../../test/support/sessionFactories';
import {
  scriptLiveSession,
  setServerTime,
  waitUntilFetched,
} from '../../../test/support/sessionSteps';
import { pressButton } from '../../../test/support/steps';
import type { Schemas } from '../../services/api/types';

const SEARCHING_TEXT = 'Finding your best fit…';
const EXPIRED_TEXT = 'No one free right now, try again';

async function launchHome(matchRequest: Schemas['MatchRequest'] | null = null): Promise<void> {
  server.respond('get', '/match-status', { matchRequest, liveSessionId: null });
  await renderApp();
}

async function launchSearching(): Promise<Schemas['MatchRequest']> {
  const matchRequest = buildMatchRequest();
  await launchHome(matchRequest);
  await screen.findByText(SEARCHING_TEXT);
  return matchRequest;
}

it('explains the 15 minutes before the first search only', async () => {
  server.respond('post', '/match-requests', buildMatchRequest());
  server.respond('delete', '/match-requests/{id}', buildMatchRequest({ state: 'cancelled' }));
  await launchHome();

  await pressButton('Find a match');
  expect(await screen.findByText('You have 15 minutes')).toBeOnTheScreen();
  expect(server.getRequests('post', '/match-requests')).toHaveLength(0);
  await pressButton('Find my match');
  await pressButton('Cancel');
  server.respond('post', '/match-requests', buildMatchRequest({ id: 'second-id' }));
  await pressButton('Find a match');

  expect(await screen.findByText(SEARCHING_TEXT)).toBeOnTheScreen();
});

it('shows the time since the search began', async () => {
  const { createdAt } = await launchSearching();
  await setServerTime(addSeconds(40, createdAt));
  expect(await screen.findByText(/^0:4\d$/)).toBeOnTheScreen();
});

it('acceptance 7: a search that finds no one in 60 seconds says so', async () => {
  const { expiresAt } = await launchSearching();
  await setServerTime(expiresAt);
  expect(await screen.findByText(EXPIRED_TEXT)).toBeOnTheScreen();
});

it('searches again from the expiry notice', async () => {
  await launchHome(buildMatchRequest({ state: 'expired' }));
  server.respond('post', '/match-requests', buildMatchRequest({ id: 'second-id' }));
  await pressButton('Try again');
  expect(await screen.findByText(SEARCHING_TEXT)).toBeOnTheScreen();
});

it('offers adding interests from the expiry notice', async () => {
  await launchHome(buildMatchRequest({ state: 'expired' }));
  await pressButton('Add interests');
  expect(await screen.findByLabelText('Search interests')).toBeOnTheScreen();
});

it('opens the Common Card when Cancel comes after the match', async () => {
  const matchRequest = await launchSearching();
  server.respond('get', '/sessions/{id}', buildSession());
  server.respond('delete', '/match-requests/{id}', {
    ...matchRequest,
    state: 'matched',
    sessionId: SESSION_ID,
  });

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Start chat' })).toBeOnTheScreen();
});

it('opens the Common Card at the deadline when match.found was lost', async () => {
  const { expiresAt } = await launchSearching();
  scriptLiveSession(buildSession({ autoStartAt: addSeconds(30, expiresAt) }));
  await setServerTime(addSeconds(5, expiresAt));
  expect(await screen.findByRole('button', { name: 'Start chat' })).toBeOnTheScreen();
});

it('follows a search that another device starts and cancels', async () => {
  const matchRequest = buildMatchRequest();
  await launchHome();

  await server.emit({ type: 'match.request', matchRequest });
  expect(await screen.findByText(SEARCHING_TEXT)).toBeOnTheScreen();

  await server.emit({
    type: 'match.request',
    matchRequest: { ...matchRequest, state: 'cancelled' },
  });
  expect(await screen.findByText('Got fifteen minutes?')).toBeOnTheScreen();
});

it('acceptance 12: the orb is disabled offline', async () => {
  await launchHome();
  // A response still in flight would count as proof of a connection.
  await waitUntilFetched();

  setOffline(true);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Find a match' })).toBeDisabled());
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

it('reports a search that could not start', async () => {
  server.reject('post', '/match-requests', 429, { code: 'rate_limited' });
  await launchHome();

  await pressButton('Find a match');
  await pressButton('Find my match');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText('Got fifteen minutes?')).toBeOnTheScreen();
});

describe('Recent chats', () => {
  async function openRecentChats(items: Schemas['RecentSession'][]): Promise<void> {
    server.respond('get', '/sessions', { items, nextCursor: null });
    await launchHome();
    await pressButton('Recent chats');
  }

  const endedSession = { ...buildSession({ state: 'ended' }), isBlockedByMe: false };

  it('lists the alias and the shared interests', async () => {
    await openRecentChats([endedSession]);
    expect(
      await screen.findByRole('button', { name: /^Violet Fox.*Jazz, Ramen$/ }),
    ).toBeOnTheScreen();
  });

  it('blocks a past partner', async () => {
    server.respond('post', '/sessions/{id}/block', undefined);
    await openRecentChats([endedSession]);
    await pressButton('Report or block Violet Fox');
    await pressButton(/^Block/);
    server.respond('get', '/sessions', {
      items: [{ ...endedSession, isBlockedByMe: true }],
      nextCursor: null,
    });

    await pressButton('Block');

    expect(await screen.findByText('Blocked')).toBeOnTheScreen();
  });

  it('leads back to the orb when it is empty', async () => {
    await openRecentChats([]);
    await pressButton('Go to the orb');
    expect(await screen.findByRole('button', { name: 'Find a match' })).toBeOnTheScreen();
  });
});
