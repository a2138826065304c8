import { act, screen, userEvent } from '@testing-library/react-native';
import { renderApp, server } from '../../../test/support';
import { pressButton } from '../../../test/support/steps';
import { navigationRef } from '../../navigation/navigationRef';

beforeEach(async () => {
  await renderApp();
  act(() => navigationRef.navigate('EditInterests'));
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Poetry' }));
});

it('keeps the selection when saving fails', async () => {
  server.reject('patch', '/me/profile', 500, { code: 'internal_error' });

  await pressButton('Save');

  await screen.findByText(/went wrong on our side/);
  expect(screen.getByRole('checkbox', { name: 'Poetry' })).toBeChecked();
});

it('asks before it discards changes', async () => {
  await pressButton('Back');
  expect(navigationRef.getCurrentRoute()?.name).toBe('EditInterests');

  await pressButton('Discard');
  expect(navigationRef.getCurrentRoute()?.name).toBe('Match');
});
