import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Schemas } from '../../src/services/api/types';
import { queryClient } from '../../src/services/query/queryClient';
import { renderApp, server } from '.';
import { pressButton } from './steps';

export const COMPOSER_LABEL = 'Message Violet Fox';

export function scriptLiveSession(session: Schemas['Session']): void {
  server.respond('get', '/match-status', { matchRequest: null, liveSessionId: session.id });
  server.respond('get', '/sessions/{id}', session);
}

/** Launches the app while `session` is live, and waits until its screen has opened. */
export async function launchIntoSession(session: Schemas['Session']): Promise<void> {
  scriptLiveSession(session);
  await renderApp();
  await screen.findByRole('button', { name: 'Chat options' });
}

export async function waitUntilFetched(): Promise<void> {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

/** Moves the app's server clock, as any event does. */
export function setServerTime(serverTime: string): Promise<void> {
  return server.emit({ type: 'pong', serverTime });
}

export async function submitMessage(body: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(COMPOSER_LABEL), body);
  await pressButton('Send');
}
