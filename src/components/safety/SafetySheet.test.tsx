import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { renderWithProviders, server } from '../../../test/support';
import { pressButton } from '../../../test/support/steps';
import { LIMITS } from '../../services/api/limits.generated';
import { SafetySheet, type SafetyTarget } from './SafetySheet';

const NOTE_LABEL = 'Add a note (optional)';
const PERSON = { id: 'user-id', appearance: 'anonymous', name: 'Mint Otter', photo: null } as const;
const POST: SafetyTarget = { type: 'post', id: 'post-id', person: PERSON };
const SESSION: SafetyTarget = { type: 'session', id: 'session-id', alias: 'Violet Fox' };

async function openSheet(props: Omit<ComponentProps<typeof SafetySheet>, 'onClose'>) {
  const callbacks = { onClose: jest.fn(), onBlocked: jest.fn() };
  await renderWithProviders(<SafetySheet {...callbacks} {...props} />);
  return callbacks;
}

async function fillReport(note: string) {
  const callbacks = await openSheet({ target: POST, initialStep: 'report' });
  await pressButton('Spam or a scam');
  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), note);
  return callbacks;
}

it('sends a report with its reason, note and block', async () => {
  server.respond('post', '/reports', undefined);
  const { onBlocked } = await fillReport('Sells followers');
  await userEvent.press(screen.getByRole('switch', { name: /Also block Mint Otter/ }));

  await pressButton('Send report');

  await waitFor(() => expect(onBlocked).toHaveBeenCalled());
  expect(server.getRequests('post', '/reports')[0]?.body).toEqual({
    targetType: 'post',
    targetId: 'post-id',
    reason: 'spam',
    note: 'Sells followers',
    block: true,
  });
});

it('keeps the note when the report fails', async () => {
  server.reject('post', '/reports', 429, { code: 'rate_limited' });
  const { onClose } = await fillReport('Sells followers');

  await pressButton('Send report');

  expect(await screen.findByText(/wait a little/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Sells followers');
  expect(onClose).not.toHaveBeenCalled();
});

it('keeps the note when the reason changes', async () => {
  await fillReport('Sells followers');

  await pressButton(/Change reason/);
  await pressButton('Something else');

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Sells followers');
});

it('disables Send while the note is over the limit', async () => {
  await fillReport('👍🏽'.repeat(LIMITS.reportNoteMaxLength + 1));

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it('warns that a session block is permanent, and blocks by session', async () => {
  server.respond('post', '/sessions/{id}/block', undefined);
  const { onBlocked } = await openSheet({ target: SESSION });
  await pressButton(/^Block/);
  expect(screen.getByText(/can’t be undone/)).toBeOnTheScreen();

  await pressButton('Block');

  await waitFor(() => expect(onBlocked).toHaveBeenCalled());
  expect(server.getRequests('post', '/sessions/{id}/block')).toHaveLength(1);
});

it('stays open and explains when a block fails', async () => {
  server.reject('post', '/users/{id}/block', 500, { code: 'internal_error' });
  const { onBlocked } = await openSheet({ target: POST, initialStep: 'block' });

  await pressButton('Block');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(onBlocked).not.toHaveBeenCalled();
});

it('mutes, and offers to undo it', async () => {
  server.respond('put', '/users/{id}/mute', undefined);
  server.respond('delete', '/users/{id}/mute', undefined);
  await openSheet({ target: POST });

  await pressButton(/^Mute/);
  await pressButton('Undo');

  expect(await screen.findByText('Unmuted Mint Otter.')).toBeOnTheScreen();
});

it("offers only the caller's actions and Report for a blocked session partner", async () => {
  const actions = [{ label: 'Leave', icon: 'log-out', onPress: jest.fn() }] as const;

  await openSheet({ target: { ...SESSION, isBlocked: true }, actions });

  const rows = await screen.findAllByRole('button', { name: /^(Leave|Mute|Report|Block)/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveAccessibleName('Leave');
  expect(rows[1]).toHaveAccessibleName(/^Report/);
});
