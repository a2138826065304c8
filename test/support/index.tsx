/** The Jest harness. Importing it gives each test of the file its own replay server. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { createFakeDeviceServices } from '../../dev/fakes/deviceServices';
import { AppProviders } from '../../src/AppProviders';
import { useAccountGate } from '../../src/contexts/AccountContext';
import { useRealtimeConnection } from '../../src/hooks/useRealtimeConnection';
import { AppStack } from '../../src/navigation/AppStack';
import { navigationRef } from '../../src/navigation/navigationRef';
import { Stack } from '../../src/navigation/Stack';
import type { Account } from '../../src/services/api/types';
import { clearAuthSession } from '../../src/services/auth/authSession';
import type { DeviceServices } from '../../src/services/device/deviceServices';
import { queryClient } from '../../src/services/query/queryClient';
import { realtimeClient } from '../../src/services/realtime/realtimeClient';
import { buildAccount, INTERESTS } from './factories';
import { type ReplayServer, startReplayServer } from './replayServer';

export const TEST_TOKEN = 'test-token';
export let server: ReplayServer;

// Responses and socket events update the app at any time, so React must not expect `act` for them.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

// A garbage-collection timer would keep Jest's process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
});

/** The error boundary catches a render error, which would otherwise not fail the test. */
const reportError = jest.fn();

beforeEach(async () => {
  reportError.mockClear();
  server = await startReplayServer();
  server.respond('get', '/health', { status: 'ok' });
  server.respond('get', '/interests', { items: Object.values(INTERESTS), nextCursor: null });
});

afterEach(async () => {
  // Signing out resets every store and cache that belongs to an account.
  await act(() => Promise.resolve(clearAuthSession()));
  await cleanupAsync();
  server.stop();
  onlineManager.setOnline(true);
  jest.mocked(NetInfo.addEventListener).mockClear();
  await AsyncStorage.clear();
  expect(reportError).not.toHaveBeenCalled();
});

interface RenderOptions {
  /** The signed-in account, a member by default. null is signed out. */
  account?: Account | null;
  services?: Partial<DeviceServices>;
}

async function prepareDevice({ account = buildAccount(), services }: RenderOptions) {
  const deviceServices = { ...createFakeDeviceServices(server.url), reportError, ...services };
  if (account) {
    server.respond('get', '/me', account);
    await deviceServices.tokenStore.writeToken(TEST_TOKEN);
  }
  return deviceServices;
}

async function waitUntilStarted(isConnectionExpected: boolean): Promise<void> {
  await waitFor(() => {
    expect(navigationRef.isReady()).toBe(true);
    if (isConnectionExpected && !server.faults.isUnreachable)
      expect(realtimeClient.getStatus()).toBe('connected');
  });
}

/** Renders the whole app. Resolves when its first screen shows and a member's socket is ready. */
export async function renderApp(options: RenderOptions = {}): Promise<void> {
  // Loaded on demand, so that a test of one component does not transform every screen.
  const { App } = jest.requireActual<{
    App: (props: { services: DeviceServices }) => ReactElement;
  }>('../../src/App');
  render(<App services={await prepareDevice(options)} />);
  await waitUntilStarted(options.account === undefined || Boolean(options.account?.profile));
}

/** Renders `element` as the only screen, inside the app's providers and with a ready socket. */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const services = await prepareDevice(options);
  const isSignedIn = options.account !== null;

  function OnlyScreen({ children }: PropsWithChildren) {
    const { status } = useAccountGate();
    useRealtimeConnection();
    if (status === 'loading' || (isSignedIn && status === 'signedOut')) return null;
    return (
      <AppStack>
        <Stack.Screen name="Tabs">{() => children}</Stack.Screen>
      </AppStack>
    );
  }

  render(element, {
    wrapper: ({ children }: PropsWithChildren) => (
      <AppProviders services={services}>
        <OnlyScreen>{children}</OnlyScreen>
      </AppProviders>
    ),
  });
  await waitUntilStarted(isSignedIn);
  return screen;
}

/** Makes the connectivity library report `isConnected`, whatever the server's state. */
export function reportConnectivity(isConnected: boolean): void {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  act(() => listener?.({ isConnected } as NetInfoState));
}

/** Switches airplane mode: the phone's report and the server's reachability together. */
export function setOffline(isOffline: boolean): void {
  server.faults.isUnreachable = isOffline;
  if (isOffline) server.dropSockets();
  reportConnectivity(!isOffline);
}
