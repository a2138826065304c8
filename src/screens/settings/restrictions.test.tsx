import { screen, waitFor } from '@testing-library/react-native';
import { server } from '../../../test/support';
import { buildNamedPerson } from '../../../test/support/peopleFactories';
import { openScreen } from '../../../test/support/peopleSteps';
import { pressButton } from '../../../test/support/steps';
import { getErrorCodeText } from '../../services/api/errorMessages';
import type { Schemas } from '../../services/api/types';

const THEO = buildNamedPerson('Theo');
const CREATED_AT = '2027-01-04T10:00:00.000Z';
const PROFILE_BLOCK = { id: 'block-id', person: THEO, alias: null, createdAt: CREATED_AT };

async function openBlockedPeople(block: Schemas['Block']): Promise<void> {
  let items = [block];
  server.respond('get', '/me/blocks', () => ({ items, nextCursor: null }));
  server.respond('delete', '/me/blocks/{id}', () => void (items = []));
  server.respond('post', '/users/{id}/block', () => void (items = [block]));
  await openScreen('BlockedPeople', undefined);
}

it('removes an unblocked person from the list', async () => {
  await openBlockedPeople(PROFILE_BLOCK);

  await pressButton('Unblock Theo');

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  expect(server.getRequests('delete', '/me/blocks/{id}')[0]?.path).toBe('/me/blocks/block-id');
});

it('blocks again from Undo', async () => {
  await openBlockedPeople(PROFILE_BLOCK);
  await pressButton('Unblock Theo');
  await screen.findByText('No one is blocked');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Unblock Theo' })).toBeOnTheScreen();
});

it('keeps the row and says why when an unblock fails', async () => {
  await openBlockedPeople(PROFILE_BLOCK);
  server.reject('delete', '/me/blocks/{id}', 429, { code: 'rate_limited' });

  await pressButton('Unblock Theo');

  expect(await screen.findByText(getErrorCodeText('rate_limited'))).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Unblock Theo' })).toBeEnabled());
});

it('lists a session block by alias, and explains why it is permanent', async () => {
  await openBlockedPeople({ ...PROFILE_BLOCK, person: null, alias: 'Violet Fox' });

  await pressButton('Why is the block on Violet Fox permanent?');

  expect(await screen.findByText(/who was behind the alias/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Unblock/ })).not.toBeOnTheScreen();
});

it('removes an unmuted person from the list', async () => {
  let items = [{ person: THEO, createdAt: CREATED_AT }];
  server.respond('get', '/me/mutes', () => ({ items, nextCursor: null }));
  server.respond('delete', '/users/{id}/mute', () => void (items = []));
  await openScreen('MutedPeople', undefined);

  await pressButton('Unmute Theo');

  expect(await screen.findByText('No one is muted')).toBeOnTheScreen();
});
