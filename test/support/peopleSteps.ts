import { act } from '@testing-library/react-native';
import type { Member } from '../../src/contexts/AccountContext';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/types';
import { renderApp, server } from '.';
import { buildAccount } from './factories';

/** Starts the app as `account`, whose profile the server keeps and patches, and opens a screen. */
export async function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
  account = buildAccount(),
): Promise<void> {
  let savedAccount = account;
  await renderApp({ account });
  server.respond('get', '/me', () => savedAccount);
  server.respond('patch', '/me/profile', ({ body }) => {
    const profile = { ...savedAccount.profile, ...(body as Partial<Member['profile']>) };
    savedAccount = { ...savedAccount, profile };
    return savedAccount;
  });
  act(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
}

export function getProfileChanges(): unknown[] {
  return server.getRequests('patch', '/me/profile').map(({ body }) => body);
}
