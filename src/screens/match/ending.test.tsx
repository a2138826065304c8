import { screen, waitFor } from '@testing-library/react-native';
import { server } from '../../../test/support';
import { buildThread } from '../../../test/support/chatFactories';
import {
  buildActiveSession,
  buildChatTimes,
  buildMatchRequest,
  buildRevealPendingSession,
  buildSessionMessage,
  SESSION_ID as sessionId,
} from '../../../test/support/sessionFactories';
import { launchIntoSession, setServerTime } from '../../../test/support/sessionSteps';
import { pressButton } from '../../../test/support/steps';
import { navigationRef } from '../../navigation/navigationRef';

const YES_LABEL = 'Yes, reveal my profile';
const NO_LABEL = 'No, stay anonymous';
const THREAD = buildThread({ name: 'Theo Lindqvist', origin: 'match', sessionId });

async function launchEnded(): Promise<void> {
  await launchIntoSession(buildActiveSession());
  server.respond('get', '/match-status', { matchRequest: null, liveSessionId: null });
  await server.emit({ type: 'session.ended', sessionId });
  await screen.findByRole('heading', { name: 'Session ended' });
}

it('previews what the partner would see, with the time left to decide', async () => {
  await launchIntoSession(buildRevealPendingSession());
  expect(screen.getByText('Violet Fox would see')).toBeOnTheScreen();
  expect(screen.getByText('Ana')).toBeOnTheScreen();
  expect(screen.getByText('Your name, profile and posts')).toBeOnTheScreen();
  expect(screen.getByText(/^1:\d\d to decide$/)).toBeOnTheScreen();
});

it('acceptance 4: two Yes votes show the real name and then open the thread', async () => {
  await launchIntoSession(buildRevealPendingSession());
  server.respond('post', '/sessions/{id}/reveal', buildRevealPendingSession({ myVote: true }));
  server.respond('get', '/threads/{id}', THREAD);

  await pressButton(YES_LABEL);
  expect(await screen.findByText('Waiting for Violet Fox…')).toBeOnTheScreen();
  await server.emit({ type: 'session.revealed', sessionId, threadId: THREAD.id });

  expect(await screen.findByRole('heading', { name: 'Meet Theo Lindqvist' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(navigationRef.getRootState()?.routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'Thread', params: { threadId: THREAD.id } },
    ]),
  );
});

it('acceptance 5: No shows "Session ended" and hides the transcript', async () => {
  const messages = [buildSessionMessage(1, 'Goodbye')];
  await launchIntoSession(buildRevealPendingSession({ messages }));
  server.respond('post', '/sessions/{id}/reveal', buildRevealPendingSession({ state: 'ended' }));

  await pressButton(NO_LABEL);

  expect(await screen.findByRole('heading', { name: 'Session ended' })).toBeOnTheScreen();
  expect(screen.queryByText('Goodbye')).toBeNull();
  expect(server.getRequests('post', '/sessions/{id}/reveal')[0]?.body).toEqual({ reveal: false });
});

it('follows a vote from another device', async () => {
  await launchIntoSession(buildRevealPendingSession());
  await server.emit({ type: 'reveal.vote', sessionId, reveal: true });
  expect(await screen.findByRole('heading', { name: 'You said yes' })).toBeOnTheScreen();
});

it('keeps the buttons when a vote fails', async () => {
  await launchIntoSession(buildRevealPendingSession());
  server.reject('post', '/sessions/{id}/reveal', 503, { code: 'service_unavailable' });

  await pressButton(YES_LABEL);

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: YES_LABEL, disabled: false })).toBeOnTheScreen();
});

it('accepts no vote after the two minutes', async () => {
  const times = buildChatTimes();
  await launchIntoSession(buildActiveSession(times));
  await setServerTime(times.revealEndsAt);
  expect(await screen.findByRole('button', { name: YES_LABEL })).toBeDisabled();
});

it('keeps the menu reachable during the prompt', async () => {
  await launchIntoSession(buildRevealPendingSession());
  await pressButton('Chat options');
  for (const name of [/^Report/, /^Block/, /^Mute/, /^Leave/]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('says what the partner learned', async () => {
  await launchEnded();
  for (const text of ['Sky Heron', 'Jazz, Ramen', 'What you said', 'Nothing else']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('starts a new search from "Search again"', async () => {
  await launchEnded();
  server.respond('post', '/match-requests', buildMatchRequest());
  await pressButton('Search again');
  expect(await screen.findByText('Finding your best fit…')).toBeOnTheScreen();
});

it('opens a report on the ended session', async () => {
  await launchEnded();
  await pressButton('Report');
  expect(await screen.findByRole('heading', { name: 'Report Violet Fox' })).toBeOnTheScreen();
});
