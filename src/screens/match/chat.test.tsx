import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { server } from '../../../test/support';
import { buildAccount } from '../../../test/support/factories';
import {
  addSeconds,
  buildActiveSession,
  buildChatTimes,
  buildSession,
  buildSessionIcebreaker,
  buildSessionMessage,
  SESSION_ID as sessionId,
} from '../../../test/support/sessionFactories';
import {
  COMPOSER_LABEL,
  launchIntoSession,
  setServerTime,
  submitMessage,
  waitUntilFetched,
} from '../../../test/support/sessionSteps';
import { pressButton } from '../../../test/support/steps';
import { navigationRef } from '../../navigation/navigationRef';
import { updateProfile } from '../../services/api/account';
import { sessionDrafts } from '../../services/match/sessionDrafts';
import { useOutboxStore } from '../../services/outbox/outboxStore';
import { queryClient } from '../../services/query/queryClient';

const DAY_SECONDS = 86_400;

async function acknowledgeMessage(sequence: number, body: string): Promise<void> {
  const { clientMessageId } = await server.waitForFrame('message.send');
  const message = buildSessionMessage(sequence, body, { sender: 'me', clientMessageId });
  await server.emit({ type: 'message.ack', sessionId, clientMessageId, message });
}

it('shows a message at once, and once after it is acknowledged', async () => {
  await launchIntoSession(buildActiveSession());
  await submitMessage('Hello there');
  expect(await screen.findByText('Hello there')).toBeOnTheScreen();

  await acknowledgeMessage(1, 'Hello there');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.getAllByText('Hello there')).toHaveLength(1);
});

it('acceptance 6: a second ice-breaker shows both answers once both have answered', async () => {
  const first = buildSessionIcebreaker(1, {
    question: 'First?',
    answers: { me: true, partner: true },
  });
  const second = buildSessionIcebreaker(2, { position: 2 });
  await launchIntoSession(buildActiveSession({ messages: [first] }));
  const messages = [first, { ...second, answers: { me: true, partner: null } }];
  server.respond('post', '/sessions/{id}/answers', buildActiveSession({ messages }));

  await server.emit({ type: 'icebreaker', sessionId, message: second });
  await pressButton('Yes');
  expect(await screen.findByText('Waiting for Violet Fox…')).toBeOnTheScreen();
  const message = { ...second, answers: { me: true, partner: false } };
  await server.emit({ type: 'answer', sessionId, message });

  expect(await screen.findByText('Violet Fox said no')).toBeOnTheScreen();
  expect(server.getRequests('post', '/sessions/{id}/answers')[0]?.body).toEqual({
    icebreakerId: second.icebreakerId,
    answer: true,
  });
});

describe('countdown', () => {
  it('acceptance 3: the input locks at 0:00 and the prompt appears, without an event', async () => {
    const times = buildChatTimes();
    await launchIntoSession(buildActiveSession(times));

    await setServerTime(times.endsAt);

    expect(await screen.findByRole('heading', { name: 'Reveal profile?' })).toBeOnTheScreen();
    expect(await screen.findByText('0:00')).toBeOnTheScreen();
    expect(screen.queryByLabelText(COMPOSER_LABEL)).toBeNull();
  });

  it('shows a message that reached the server at endsAt as not sent', async () => {
    const times = buildChatTimes();
    await launchIntoSession(buildActiveSession(times));
    await submitMessage('One last thing');
    const { clientMessageId } = await server.waitForFrame('message.send');

    await server.emit({
      type: 'message.error',
      clientMessageId,
      code: 'session_closed',
      message: 'The session is closed.',
      serverTime: times.endsAt,
    });

    expect(await screen.findByRole('heading', { name: 'Reveal profile?' })).toBeOnTheScreen();
    expect(screen.getByText(/^Not sent/)).toBeOnTheScreen();
  });

  it('follows the server when the phone’s clock is wrong', async () => {
    const times = buildChatTimes(addSeconds(3 * DAY_SECONDS));
    await launchIntoSession(buildActiveSession(times));
    await setServerTime(addSeconds(181, times.startedAt));
    expect(await screen.findByText(/^11:5\d$/)).toBeOnTheScreen();
  });

  it.each([
    [120, 'Under two minutes left.'],
    [30, 'Last 30 seconds!'],
  ])('warns once with %i seconds left', async (remainingSeconds, warning) => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const times = buildChatTimes();
    await launchIntoSession(buildActiveSession(times));

    await setServerTime(addSeconds(-remainingSeconds, times.endsAt));

    expect(await screen.findByText(warning)).toBeOnTheScreen();
    await waitFor(() =>
      expect(announce.mock.calls.filter(([text]) => text === warning)).toHaveLength(1),
    );
  });

  it('re-renders no message row on a tick or a keystroke', async () => {
    const icebreaker = buildSessionIcebreaker(1);
    const texts = [icebreaker.question, 'First', 'Second'];
    const messages = [
      icebreaker,
      buildSessionMessage(2, 'First'),
      buildSessionMessage(3, 'Second'),
    ];
    const times = buildChatTimes();
    await launchIntoSession(buildActiveSession({ ...times, messages }));
    await screen.findByText('Second');
    await waitUntilFetched();
    // React gives a host element a new props object whenever its component renders.
    const getRowProps = () => texts.map((text): unknown => screen.getByText(text).props);
    const initialProps = getRowProps();
    const countRenderedRows = () =>
      getRowProps().filter((props, index) => props !== initialProps[index]).length;

    await setServerTime(addSeconds(60, times.startedAt));
    await screen.findByText(/^13:5\d$/);
    fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), 'H');
    expect(countRenderedRows()).toBe(0);

    const message = { ...icebreaker, answers: { me: true, partner: null } };
    await server.emit({ type: 'answer', sessionId, message });
    await waitFor(() => expect(countRenderedRows()).toBe(1));
  });
});

describe('identity check', () => {
  it('sends a phone number only after a confirmation', async () => {
    await launchIntoSession(buildActiveSession());
    await submitMessage('+44 7700 900123');
    expect(await screen.findByText(/has a phone number in it/)).toBeOnTheScreen();
    expect(server.getFrames('message.send')).toHaveLength(0);

    await pressButton('Send anyway');

    expect(await server.waitForFrame('message.send')).toMatchObject({ body: '+44 7700 900123' });
  });

  it('keeps the draft when the user chooses to edit it', async () => {
    await launchIntoSession(buildActiveSession());
    await submitMessage('I’m Ana');

    await pressButton('Edit message');

    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('I’m Ana');
    expect(server.getFrames('message.send')).toHaveLength(0);
  });
});

describe('menu', () => {
  it('mutes the chat', async () => {
    await launchIntoSession(buildActiveSession());
    server.respond('put', '/sessions/{id}/mute', buildActiveSession({ isMuted: true }));

    await pressButton('Chat options');
    await pressButton(/^Mute/);
    await pressButton('Chat options');

    expect(await screen.findByRole('button', { name: /^Unmute/ })).toBeOnTheScreen();
  });

  it('acceptance 9: a block ends the session', async () => {
    await launchIntoSession(buildActiveSession());
    server.respond('post', '/sessions/{id}/block', undefined);
    await pressButton('Chat options');
    await pressButton(/^Block/);
    server.respond('get', '/sessions/{id}', buildSession({ state: 'ended' }));

    await pressButton('Block');

    expect(await screen.findByRole('heading', { name: 'Session ended' })).toBeOnTheScreen();
  });

  it('keeps a half-written report when the partner leaves', async () => {
    await launchIntoSession(buildActiveSession());
    await pressButton('Chat options');
    await pressButton(/^Report/);
    await pressButton('Harassment or hate');
    fireEvent.changeText(screen.getByLabelText('Add a note (optional)'), 'They insulted me');

    await server.emit({ type: 'session.ended', sessionId });

    await screen.findByText('Session ended', { includeHiddenElements: true });
    expect(screen.getByLabelText('Add a note (optional)')).toHaveDisplayValue('They insulted me');
  });
});

describe('elsewhere in the app', () => {
  it('keeps the session running after going back, and leads back to it from any screen', async () => {
    await launchIntoSession(buildActiveSession({ messages: [buildSessionMessage(1, 'Hello')] }));
    expect(screen.queryByRole('button', { name: 'Back to Violet Fox' })).toBeNull();

    act(() => navigationRef.goBack());
    await pressButton('Recent chats');
    await pressButton('Back to Violet Fox');

    expect(await screen.findByText('Hello')).toBeOnTheScreen();
    expect(server.getRequests('post', '/sessions/{id}/leave')).toHaveLength(0);
  });

  it('keeps the draft while the user looks around', async () => {
    await launchIntoSession(buildActiveSession());
    fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), 'Half a thought');
    await pressButton('Chat options');
    await pressButton(/^Look around/);

    await pressButton('Back to Violet Fox');

    expect(await screen.findByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Half a thought');
  });

  it('removes the bar and says so when the session ends', async () => {
    await launchIntoSession(buildActiveSession());
    act(() => navigationRef.goBack());
    await screen.findByRole('button', { name: 'Back to Violet Fox' });

    await server.emit({ type: 'session.ended', sessionId });

    expect(await screen.findByText('Your chat has ended.')).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Back to Violet Fox' })).toBeNull(),
    );
  });
});

describe('privacy', () => {
  async function launchWithSecrets(): Promise<void> {
    const messages = [buildSessionMessage(1, 'SECRET received')];
    await launchIntoSession(buildActiveSession({ messages }));
    await submitMessage('SECRET sending');
    await server.waitForFrame('message.send');
    fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), 'SECRET draft');
  }

  it('writes no session message or draft to the phone’s storage', async () => {
    const getAllWrites = () =>
      JSON.stringify([
        jest.mocked(AsyncStorage.setItem).mock.calls,
        jest.mocked(AsyncStorage.multiSet).mock.calls,
      ]);
    await launchWithSecrets();

    // A persisted change proves that the throttled cache has been written since.
    server.respond('patch', '/me/profile', buildAccount({}, { bio: 'Written last' }));
    await act(() => updateProfile({ bio: 'Written last' }));
    await waitFor(() => expect(getAllWrites()).toContain('Written last'));

    expect(getAllWrites()).not.toContain('SECRET');
  });

  it('removes the transcript, unsent messages and the draft from memory at the end', async () => {
    await launchWithSecrets();

    await server.emit({ type: 'session.ended', sessionId });

    await screen.findByRole('heading', { name: 'Session ended' });
    const memory = [queryClient.getQueriesData({}), useOutboxStore.getState(), [...sessionDrafts]];
    expect(JSON.stringify(memory)).not.toContain('SECRET');
    expect(screen.queryByText(/SECRET/)).toBeNull();
  });
});
