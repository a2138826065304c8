import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import type { ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { renderWithProviders, server } from '../../../test/support';
import {
  buildIcebreakerMessage,
  buildTextMessage,
  buildTextMessages,
} from '../../../test/support/chatFactories';
import { ApiError } from '../../services/api/ApiError';
import type { Schemas } from '../../services/api/types';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const CONVERSATION = { sessionId: 'session-1' };

function Chat(props: Omit<ComponentProps<typeof MessageList>, 'conversation' | 'partnerName'>) {
  return (
    <>
      <MessageList conversation={CONVERSATION} partnerName="Violet Fox" {...props} />
      <Composer
        conversation={CONVERSATION}
        placeholder="Message"
        maxLength={500}
        onSend={jest.fn()}
      />
    </>
  );
}

function scrollList(offset: number, contentHeight: number): void {
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: contentHeight },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

describe('offensive words', () => {
  test("masks the partner's words until the message is tapped", async () => {
    await renderWithProviders(
      <Chat masksOffensiveWords messages={[buildTextMessage(1, { body: 'oh shit' })]} />,
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Violet Fox: oh ••••' }));
    expect(screen.getByText('oh shit')).toBeOnTheScreen();
  });

  test("does not mask the user's own words", async () => {
    const message = buildTextMessage(1, { body: 'oh shit', sender: 'me' });
    await renderWithProviders(<Chat masksOffensiveWords messages={[message]} />);
    expect(await screen.findByText('oh shit')).toBeOnTheScreen();
  });

  test('announces a new message with its words masked', async () => {
    await renderWithProviders(<Chat masksOffensiveWords messages={[]} />);
    screen.rerender(
      <Chat masksOffensiveWords messages={[buildTextMessage(1, { body: 'oh shit' })]} />,
    );
    expect(jest.mocked(AccessibilityInfo).announceForAccessibility.mock.lastCall).toEqual([
      'Violet Fox: oh ••••',
    ]);
  });
});

test.each([
  [true, 1],
  [false, 0],
])('with hasTappableLinks %s shows %i links', async (hasTappableLinks, linkCount) => {
  const messages = [buildTextMessage(1, { body: 'Try https://example.com' })];
  await renderWithProviders(<Chat hasTappableLinks={hasTappableLinks} messages={messages} />);
  await screen.findByText('Try https://example.com');
  expect(screen.queryAllByRole('link')).toHaveLength(linkCount);
});

test('opens the menu, and not the link, at a long press on a link', async () => {
  const messages = [buildTextMessage(1, { body: 'https://example.com' })];
  await renderWithProviders(<Chat hasTappableLinks messages={messages} />);
  fireEvent(await screen.findByRole('link'), 'longPress');
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

test('copies a message from its long-press menu', async () => {
  await renderWithProviders(<Chat messages={[buildTextMessage(1)]} />);
  fireEvent(await screen.findByText('Message 1'), 'longPress');
  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));
  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});

test("shows the typing bubble until the partner's message arrives", async () => {
  await renderWithProviders(<Chat messages={[]} />);
  await server.emit({ type: 'typing', ...CONVERSATION });
  expect(await screen.findByLabelText('Violet Fox is typing')).toBeOnTheScreen();
  screen.rerender(<Chat messages={[buildTextMessage(1)]} />);
  expect(screen.queryByLabelText('Violet Fox is typing')).toBeNull();
});

test('ignores typing in another conversation', async () => {
  await renderWithProviders(<Chat messages={[]} />);
  await server.emit({ type: 'typing', threadId: 'thread-1' });
  expect(screen.queryByLabelText('Violet Fox is typing')).toBeNull();
});

test('counts the messages that arrive while the user reads earlier ones', async () => {
  await renderWithProviders(<Chat messages={buildTextMessages(1, 60)} />);
  await screen.findByText('Message 60');
  scrollList(2_100, 3_000);
  scrollList(500, 3_000);
  screen.rerender(<Chat messages={buildTextMessages(1, 62)} />);
  expect(await screen.findByRole('button', { name: 'Jump to newest, 2 new' })).toBeOnTheScreen();
});

describe('ice-breakers', () => {
  const unanswered = buildIcebreakerMessage({ me: null, partner: null });

  test('waits for the partner after an answer', async () => {
    const onAnswer = jest.fn().mockResolvedValue(undefined);
    await renderWithProviders(<Chat messages={[unanswered]} onAnswerIcebreaker={onAnswer} />);
    fireEvent.press(await screen.findByRole('button', { name: 'No' }));
    expect(onAnswer).toHaveBeenCalledWith(unanswered, false);
    expect(screen.getByText('Waiting for Violet Fox…')).toBeOnTheScreen();
  });

  test('offers the answers again when the answer fails', async () => {
    const onAnswer = () => Promise.reject(new ApiError('unreachable', 'Scripted failure.'));
    await renderWithProviders(<Chat messages={[unanswered]} onAnswerIcebreaker={onAnswer} />);
    fireEvent.press(await screen.findByRole('button', { name: 'Yes' }));
    await screen.findByText(/can’t reach Quindi/);
    expect(screen.getByRole('button', { name: 'Yes' })).toBeOnTheScreen();
  });

  test.each([
    [{ me: true, partner: true }, ['You both said yes', 'Added to your card']],
    [{ me: true, partner: false }, ['You said yes', 'Violet Fox said no']],
  ])('shows the answers %j', async (answers, expectedTexts) => {
    await renderWithProviders(
      <Chat messages={[buildIcebreakerMessage(answers)]} onAnswerIcebreaker={jest.fn()} />,
    );
    for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('has no buttons when read-only', async () => {
    await renderWithProviders(<Chat messages={[unanswered]} />);
    await screen.findByText(unanswered.question);
    expect(screen.queryByRole('button', { name: 'Yes' })).toBeNull();
  });
});

describe('with 1,000 messages', () => {
  const renderedSequences = new Set<number>();

  /** Only a bubble's render reads `reactions`. */
  function trackRenders(message: Schemas['TextMessage']): Schemas['TextMessage'] {
    const { reactions, sequence } = message;
    return Object.defineProperty({ ...message }, 'reactions', {
      enumerable: false,
      get: () => renderedSequences.add(sequence) && reactions,
    });
  }

  const messages = buildTextMessages(1, 1_000).map(trackRenders);

  async function renderLongChat(): Promise<void> {
    await renderWithProviders(<Chat messages={messages} />);
    await screen.findByText('Message 1000');
    scrollList(49_150, 50_050);
    await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
    expect(renderedSequences.size).toBeLessThan(60);
    renderedSequences.clear();
  }

  test('a new message renders only its own row and its neighbour', async () => {
    await renderLongChat();
    screen.rerender(<Chat messages={[...messages, trackRenders(buildTextMessage(1_001))]} />);
    await waitFor(() => expect(renderedSequences).toEqual(new Set([1_000, 1_001])));
  });

  test('a keystroke renders no row', async () => {
    await renderLongChat();
    fireEvent.changeText(screen.getByLabelText('Message'), 'H');
    expect(renderedSequences).toEqual(new Set());
  });
});
