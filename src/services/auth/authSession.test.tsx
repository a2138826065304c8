import { act, screen, waitFor } from '@testing-library/react-native';
import { fakeTokenStore } from '../../../dev/fakes/tokenStore';
import { renderApp, server, setOffline, TEST_TOKEN } from '../../../test/support';
import { buildAccount } from '../../../test/support/factories';
import { readStorage } from '../../../test/support/storageSteps';
import { navigationRef } from '../../navigation/navigationRef';
import { request } from '../api/client';
import { signInWithCode } from '../api/emailSignIn';
import { queryClient } from '../query/queryClient';
import { signIn, signOut } from './authSession';

const SECOND_ACCOUNT = buildAccount({ id: 'ben-id', email: 'ben@example.com' });
const SUSPENSION = { reason: 'spam', endsAt: null, contact: 'support@example.com' };

const findWelcome = () => screen.findByRole('button', { name: 'Send me a code' });

async function switchToSecondAccount(): Promise<void> {
  await act(signOut);
  server.respond('get', '/me', SECOND_ACCOUNT);
  await act(() => signIn(Promise.resolve({ token: 'second-token', account: SECOND_ACCOUNT })));
}

async function waitForRoute(name: string): Promise<void> {
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
}

it('revokes the token and erases it from the phone at sign-out', async () => {
  await renderApp();

  await act(signOut);

  await findWelcome();
  expect(server.getRequests('post', '/auth/signout')[0]?.token).toBe(TEST_TOKEN);
  expect(await fakeTokenStore.readToken()).toBeNull();
});

it('signs out without a connection', async () => {
  await renderApp();
  setOffline(true);

  await act(signOut);

  expect(await findWelcome()).toBeOnTheScreen();
});

it('revokes the token of an offline sign-out when the connection returns', async () => {
  await renderApp();
  server.respond('post', '/auth/signout', undefined);
  setOffline(true);
  await act(signOut);
  expect(await fakeTokenStore.readPendingTokens()).toEqual([TEST_TOKEN]);

  setOffline(false);

  await waitFor(async () => expect(await fakeTokenStore.readPendingTokens()).toEqual([]));
  expect(server.getRequests('post', '/auth/signout').at(-1)?.token).toBe(TEST_TOKEN);
});

it('drops an expired pending token at launch without signing the current account out', async () => {
  await fakeTokenStore.writePendingTokens(['earlier-token']);
  server.reject('post', '/auth/signout', 401, { code: 'unauthorized' });

  await renderApp();

  await waitFor(async () => expect(await fakeTokenStore.readPendingTokens()).toEqual([]));
  expect(server.getRequests('post', '/auth/signout')[0]?.token).toBe('earlier-token');
  expect(await fakeTokenStore.readToken()).toBe(TEST_TOKEN);
});

it('leaves no cache, saved data or socket of the first account to the second', async () => {
  await renderApp();
  queryClient.setQueryData(['privateNote'], 'first account only');
  await waitFor(async () => expect(await readStorage()).toContain('ana@example.com'));

  await switchToSecondAccount();

  await waitFor(async () => expect(await readStorage()).toContain('ben@example.com'));
  expect(await readStorage()).not.toContain('ana@example.com');
  expect(queryClient.getQueryData(['privateNote'])).toBeUndefined();
  expect(await server.waitForFrame('auth', 1)).toMatchObject({ token: 'second-token' });
  await waitFor(() => expect(server.getOpenSocketCount()).toBe(1));
});

it('ignores a late 401 that belongs to the previous account', async () => {
  await renderApp();
  let releaseResponse = () => {};
  const release = new Promise<void>((resolve) => (releaseResponse = resolve));
  server.reject('get', '/health', 401, { code: 'unauthorized' }, release);
  const lateResponse = request('get', '/health');

  await switchToSecondAccount();
  releaseResponse();

  await expect(lateResponse).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await fakeTokenStore.readToken()).toBe('second-token');
});

it('opens Welcome when a request finds the token expired', async () => {
  await renderApp();
  server.reject('get', '/me', 401, { code: 'unauthorized' });

  await server.emit({ type: 'account.updated' });

  await findWelcome();
  expect(await fakeTokenStore.readToken()).toBeNull();
});

it('opens Welcome when the socket closes with 4401', async () => {
  await renderApp();
  server.dropSockets(4401);
  expect(await findWelcome()).toBeOnTheScreen();
});

it('shows only the notice when the socket closes with 4403', async () => {
  await renderApp();
  server.reject('get', '/me', 403, { code: 'suspended', suspension: SUSPENSION });

  server.dropSockets(4403);

  await waitForRoute('Suspended');
  expect(screen.queryByRole('tab')).toBeNull();
});

it('signs a suspended user in to the notice', async () => {
  await renderApp({ account: null });
  const error = { code: 'suspended', suspension: SUSPENSION } as const;
  server.reject('post', '/auth/email/verify', 403, { ...error, token: 'limited-token' });
  server.reject('get', '/me', 403, error);

  await signInWithCode('ana@example.com', '123456');

  await waitForRoute('Suspended');
  expect(await fakeTokenStore.readToken()).toBe('limited-token');
});
