import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { type ComponentProps, createRef } from 'react';
import { renderWithProviders, server } from '../../../test/support';
import { sendText } from '../../../test/support/chatScripts';
import { Composer, type ComposerHandle } from './Composer';

const FAMILY_EMOJI = '👩‍👩‍👧‍👦';
const MAX_LENGTH = 100;

async function renderComposer(props: Partial<ComponentProps<typeof Composer>> = {}) {
  const onSend = jest.fn();
  await renderWithProviders(
    <Composer
      conversation={{ sessionId: 'session-1' }}
      placeholder="Message Violet Fox"
      maxLength={MAX_LENGTH}
      onSend={onSend}
      {...props}
    />,
  );
  return onSend;
}

const getField = () => screen.getByLabelText('Message Violet Fox');

test('sends the trimmed text and clears the field', async () => {
  const onSend = await renderComposer();
  await sendText('  Hello\n');
  expect(onSend).toHaveBeenCalledWith('Hello');
  expect(getField()).toHaveDisplayValue('');
});

test('does not send white space', async () => {
  const onSend = await renderComposer();
  await sendText(' \n ');
  expect(onSend).not.toHaveBeenCalled();
});

test('counts an emoji at the limit as one character and sends it whole', async () => {
  const onSend = await renderComposer();
  const text = 'a'.repeat(MAX_LENGTH - 1) + FAMILY_EMOJI;
  fireEvent.changeText(getField(), text);
  expect(screen.getByLabelText('0 characters left')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(onSend).toHaveBeenCalledWith(text);
});

test('keeps text that is over the limit, unsplit, and does not send it', async () => {
  const onSend = await renderComposer();
  const text = 'a'.repeat(MAX_LENGTH) + FAMILY_EMOJI;
  await sendText(text);
  expect(screen.getByLabelText('1 character too many')).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue(text);
  expect(onSend).not.toHaveBeenCalled();
});

test('keeps the text when confirmSend declines', async () => {
  const confirmSend = jest.fn().mockResolvedValue(false);
  const onSend = await renderComposer({ confirmSend });
  await sendText('I am Ana');
  await waitFor(() => expect(confirmSend).toHaveBeenCalledWith('I am Ana'));
  expect(getField()).toHaveDisplayValue('I am Ana');
  expect(onSend).not.toHaveBeenCalled();
});

test('sends once when Send is tapped twice during confirmSend', async () => {
  const onSend = await renderComposer({ confirmSend: () => Promise.resolve(true) });
  fireEvent.changeText(getField(), 'Hello');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitFor(() => expect(getField()).toHaveDisplayValue(''));
  expect(onSend).toHaveBeenCalledTimes(1);
});

test('sends one typing frame for a burst of keystrokes', async () => {
  await renderComposer();
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  for (const text of ['H', 'He', 'Hel']) fireEvent.changeText(getField(), text);
  now.mockRestore();
  await server.emit({ type: 'pong' });
  expect(server.getFrames('typing')).toEqual([{ type: 'typing', sessionId: 'session-1' }]);
});

test('takes text through its handle', async () => {
  const ref = createRef<ComposerHandle>();
  await renderComposer({ ref });
  act(() => ref.current?.setText('What got you into jazz?'));
  expect(getField()).toHaveDisplayValue('What got you into jazz?');
});

test('has no field while it is locked', async () => {
  await renderComposer({ lockedText: 'Time is up' });
  expect(screen.getByText('Time is up')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message Violet Fox')).toBeNull();
});
