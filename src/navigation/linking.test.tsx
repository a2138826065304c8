import { getStateFromPath } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { renderApp, server } from '../../test/support';
import { buildAccount } from '../../test/support/factories';
import { signIn, signOut } from '../services/auth/authSession';
import { linking } from './linking';
import { navigationRef } from './navigationRef';

jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  getLinkingURL: () => 'quindi://you/interests',
}));

async function signInAsMember(): Promise<void> {
  server.respond('get', '/me', buildAccount());
  await act(() => signIn(Promise.resolve({ token: 'token', account: buildAccount() })));
}

it('opens the launch link above the tabs after sign-in, for the first account only', async () => {
  await renderApp({ account: null });

  await signInAsMember();
  await screen.findByRole('heading', { name: 'Your interests' });
  expect(navigationRef.canGoBack()).toBe(true);

  await act(signOut);
  await signInAsMember();
  await screen.findByRole('tab', { name: 'Match' });
  expect(navigationRef.getCurrentRoute()?.name).toBe('Match');
});

it('ignores a link to a thread without an id', () => {
  expect(getStateFromPath('threads', linking.config)).toBeUndefined();
});
