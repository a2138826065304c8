import { createEmitter } from '../../utils/createEmitter';
import { type AccountState, setCachedAccount } from '../api/account';
import { hasErrorCode } from '../api/ApiError';
import type { TokenStore } from '../device/tokenStore';
import { queryClient } from '../query/queryClient';
import { getAuthToken, useAuthStore } from './authStore';
import { revokeToken } from './tokenRevocation';

const signOuts = createEmitter();

/** Registers `cleanup` for state that belongs to the account: a store, a draft, a file. */
export const onSignOut = signOuts.subscribe;

/** Loads the saved token, then mirrors every change to `tokenStore` until the result is called. */
export async function restoreAuthSession(tokenStore: TokenStore): Promise<() => void> {
  const savedToken = await tokenStore.readToken();
  // The app can be killed between deleting the token and deleting the account's data.
  if (savedToken === null) clearAuthSession();
  else useAuthStore.setState({ token: savedToken });

  return useAuthStore.subscribe(({ token }) => {
    void (token === null ? tokenStore.deleteToken() : tokenStore.writeToken(token));
  });
}

interface Credentials {
  token: string;
  account: AccountState;
}

/** Signs in with the result of a sign-in request. A suspended user is signed in to the notice. */
export async function signIn(signInRequest: Promise<Credentials>): Promise<void> {
  const { token, account } = await signInRequest.catch(toSuspendedCredentials);
  // A response to the previous account can arrive after its sign-out.
  queryClient.clear();
  setCachedAccount(account);
  useAuthStore.setState({ token });
}

function toSuspendedCredentials(error: unknown): Credentials {
  if (!hasErrorCode(error, 'suspended') || !error.body?.token || !error.body.suspension)
    throw error;
  return { token: error.body.token, account: { suspension: error.body.suspension } };
}

/** Revokes the token and erases the account's data from the phone, also without a connection. */
export async function signOut(): Promise<void> {
  const token = getAuthToken();
  const revocation = token === null ? undefined : revokeToken(token);
  clearAuthSession();
  await revocation;
}

/** Erases the account's data from the phone, for a token that the server no longer accepts. */
export function clearAuthSession(): void {
  useAuthStore.setState({ token: null });
  queryClient.clear();
  signOuts.emit();
}
