import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp, server, setOffline } from '../../../../test/support';
import { buildAccount } from '../../../../test/support/factories';

const LABEL = 'Sign in with Apple';
const CREDENTIAL = { identityToken: 'token', authorizationCode: 'code', nonce: 'nonce' };

async function openWelcome(credential: typeof CREDENTIAL | null = CREDENTIAL) {
  const requestCredential = jest.fn(() => Promise.resolve(credential));
  await renderApp({ account: null, services: { appleSignIn: { requestCredential } } });
  return requestCredential;
}

const pressAppleButton = () => fireEvent(screen.getByLabelText(LABEL), 'buttonPress');

it('appears on iOS only', async () => {
  await openWelcome();

  expect(screen.queryByLabelText(LABEL) !== null).toBe(Platform.OS === 'ios');
});

if (Platform.OS === 'ios') {
  it("signs in with Apple's credential", async () => {
    server.respond('post', '/auth/apple', { token: 'bearer', account: buildAccount() });
    server.respond('get', '/me', buildAccount());
    await openWelcome();

    pressAppleButton();

    expect(await screen.findByRole('tab', { name: 'Match' })).toBeOnTheScreen();
    expect(server.getRequests('post', '/auth/apple')[0]?.body).toEqual(CREDENTIAL);
  });

  it('explains a credential that the server rejects', async () => {
    server.reject('post', '/auth/apple', 401, { code: 'invalid_apple_token' });
    await openWelcome();

    pressAppleButton();

    expect(await screen.findByText(/Apple couldn’t confirm/)).toBeOnTheScreen();
  });

  it('sends nothing when the user cancels', async () => {
    const requestCredential = await openWelcome(null);

    pressAppleButton();

    await waitFor(() => expect(requestCredential).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByLabelText(LABEL)).toBeEnabled());
    expect(server.getRequests('post', '/auth/apple')).toEqual([]);
  });

  it('is disabled offline', async () => {
    await openWelcome();

    setOffline(true);

    await waitFor(() => expect(screen.getByLabelText(LABEL)).toBeDisabled());
  });
}
