import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, server, setOffline } from '../../../test/support';
import {
  addSeconds,
  buildActiveSession,
  buildRevealPendingSession,
  buildSession,
  buildSessionMessage,
  SESSION_ID as sessionId,
} from '../../../test/support/sessionFactories';
import {
  COMPOSER_LABEL,
  launchIntoSession,
  scriptLiveSession,
  setServerTime,
  waitUntilFetched,
} from '../../../test/support/sessionSteps';
import { pressButton } from '../../../test/support/steps';
import type { Schemas } from '../../services/api/types';
import { RECONNECT_TIMEOUT_MS } from '../../services/realtime/realtimeClient';

async function launchAndSettle(session: Schemas['Session']): Promise<void> {
  await launchIntoSession(session);
  await waitUntilFetched();
}

it.each([
  ['the card', () => buildSession(), 'Start chat'],
  ['the chat', () => buildActiveSession(), '2 in common'],
  ['the reveal prompt', () => buildRevealPendingSession(), 'Reveal profile?'],
  ['the wait after Yes', () => buildRevealPendingSession({ myVote: true }), 'You said yes'],
])('returns to %s after the app was killed', async (_, createSession, expectedText) => {
  await launchIntoSession(createSession());
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows "Reconnecting…" and then the messages that it missed', async () => {
  await launchAndSettle(buildActiveSession());
  setOffline(true);
  expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
  scriptLiveSession(buildActiveSession({ messages: [buildSessionMessage(1, 'Still there?')] }));

  setOffline(false);

  expect(await screen.findByText('Still there?')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Reconnecting…')).toBeNull());
});

it('shows an error with Retry after 30 seconds of failed reconnects', async () => {
  await launchAndSettle(buildActiveSession());
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] });
  setOffline(true);
  await screen.findByText('Reconnecting…');

  act(() => jest.advanceTimersByTime(RECONNECT_TIMEOUT_MS));
  jest.useRealTimers();
  expect(await screen.findByText(/can’t reach Quindi/)).toBeOnTheScreen();
  await pressButton('Retry');

  expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
});

it('says when the partner is reconnecting', async () => {
  await launchAndSettle(buildActiveSession());
  await server.emit({ type: 'session.presence', sessionId, isPartnerConnected: false });
  expect(await screen.findByText('Violet Fox is reconnecting…')).toBeOnTheScreen();
});

it('refetches when a sequence is missing', async () => {
  const [first, missed, third] = [
    buildSessionMessage(1, 'First'),
    buildSessionMessage(2, 'Missed'),
    buildSessionMessage(3, 'Third'),
  ];
  await launchAndSettle(buildActiveSession({ messages: [first] }));
  scriptLiveSession(buildActiveSession({ messages: [first, missed, third] }));

  await server.emit({ type: 'message', sessionId, message: third });

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

it('refetches when the event of a deadline does not arrive', async () => {
  const card = buildSession();
  await launchAndSettle(card);
  scriptLiveSession(buildActiveSession());

  await setServerTime(addSeconds(5, card.autoStartAt));

  expect(await screen.findByLabelText(COMPOSER_LABEL)).toBeOnTheScreen();
});

it('keeps an event that arrives before the first fetch of the session', async () => {
  let sendResponse = (_session: Schemas['Session']): void => undefined;
  const response = new Promise<Schemas['Session']>((resolve) => (sendResponse = resolve));
  server.respond('get', '/sessions/{id}', () => response);
  await renderApp();
  await server.emit({ type: 'match.found', sessionId });
  await waitFor(() => expect(server.getRequests('get', '/sessions/{id}')).toHaveLength(1));

  await server.emit({ type: 'session.ready', sessionId, participant: 'partner' });
  sendResponse(buildSession());

  expect(await screen.findByText('Violet Fox is ready')).toBeOnTheScreen();
});

it('offers a retry when the session does not load', async () => {
  server.reject('get', '/sessions/{id}', 503, { code: 'service_unavailable' });
  await renderApp();
  await server.emit({ type: 'match.found', sessionId });
  await screen.findByText('That didn’t load');
  scriptLiveSession(buildSession());

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Start chat' })).toBeOnTheScreen();
});
