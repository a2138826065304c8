import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { type ReplayServer, startReplayServer } from '../../../test/support/replayServer';
import { setApiBaseUrl } from '../api/client';
import {
  type ConnectionStatus,
  INITIAL_BACKOFF_MS,
  MAX_BACKOFF_MS,
  realtimeClient,
  RECONNECT_TIMEOUT_MS,
} from './realtimeClient';
import { anchorServerClock, getServerNow } from './serverClock';
import {
  HANDSHAKE_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
} from './socketConnection';

const SERVER_TIME = '2030-01-01T12:00:00.000Z';

let server: ReplayServer;
let openedSockets: WebSocket[];

globalThis.WebSocket = class RecordedWebSocket extends WebSocket {
  constructor(url: string | URL) {
    super(url);
    openedSockets.push(this);
  }
};

/** Polls without timers, because these tests fake them while the sockets stay real. */
async function waitUntil(isSatisfied: () => boolean): Promise<void> {
  while (!isSatisfied()) await yieldToEventLoop();
}

function waitForStatus(status: ConnectionStatus): Promise<void> {
  return waitUntil(() => realtimeClient.getStatus() === status);
}

function waitForAttemptToFail(): Promise<void> {
  return waitUntil(() => openedSockets.at(-1)?.readyState === WebSocket.CLOSED);
}

async function startOutage(): Promise<void> {
  server.faults.isUnreachable = true;
  server.dropSockets();
  await waitForStatus('reconnecting');
}

async function reachFailedStatus(): Promise<void> {
  await startOutage();
  jest.advanceTimersByTime(RECONNECT_TIMEOUT_MS);
  await waitForAttemptToFail();
}

beforeEach(async () => {
  server = await startReplayServer();
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  // The largest jitter gives each backoff its nominal length.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  openedSockets = [];
  setApiBaseUrl(server.url);
  realtimeClient.connect('first-token');
  await waitForStatus('connected');
});

afterEach(() => {
  realtimeClient.disconnect();
  server.stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('authenticates with the first frame', () => {
  expect(server.getFrames('auth')).toEqual([{ type: 'auth', token: 'first-token' }]);
});

it('doubles the backoff after each failed attempt, up to the maximum', async () => {
  await startOutage();

  for (const factor of [1, 2, 4, 8, 16, 32]) {
    const socketCount = openedSockets.length;
    jest.advanceTimersByTime(Math.min(INITIAL_BACKOFF_MS * factor, MAX_BACKOFF_MS) - 1);
    expect(openedSockets).toHaveLength(socketCount);
    jest.advanceTimersByTime(1);
    expect(openedSockets).toHaveLength(socketCount + 1);
    await waitForAttemptToFail();
  }
});

it('reports failure 30 s after the connection was lost, and not before', async () => {
  await startOutage();

  jest.advanceTimersByTime(RECONNECT_TIMEOUT_MS - 1);
  expect(realtimeClient.getStatus()).toBe('reconnecting');
  jest.advanceTimersByTime(1);
  expect(realtimeClient.getStatus()).toBe('failed');
});

it('reconnects at once on retry', async () => {
  await reachFailedStatus();
  server.faults.isUnreachable = false;

  realtimeClient.retry();

  expect(realtimeClient.getStatus()).toBe('reconnecting');
  await waitForStatus('connected');
});

it('recovers from the failed status without a retry', async () => {
  await reachFailedStatus();
  server.faults.isUnreachable = false;

  jest.advanceTimersByTime(MAX_BACKOFF_MS);

  await waitForStatus('connected');
  expect(server.getOpenSocketCount()).toBe(1);
});

it('detects a silent socket by its unanswered heartbeat', () => {
  server.faults.isSocketSilent = true;

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS - 1);
  expect(realtimeClient.getStatus()).toBe('connected');
  jest.advanceTimersByTime(1);
  expect(realtimeClient.getStatus()).toBe('reconnecting');
});

it('stays connected when the heartbeat is answered', async () => {
  const pong = new Promise((resolve) => realtimeClient.subscribe('pong', resolve));
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  await pong;

  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(realtimeClient.getStatus()).toBe('connected');
});

it('resyncs and checks the socket on return to the foreground', () => {
  const handleResync = jest.fn();
  const unsubscribe = realtimeClient.onResync(handleResync);
  server.faults.isSocketSilent = true;

  realtimeClient.resumeFromBackground();
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  unsubscribe();
  expect(handleResync).toHaveBeenCalledTimes(1);
  expect(realtimeClient.getStatus()).toBe('reconnecting');
});

it('abandons an attempt that the server never answers', () => {
  server.faults.isSocketSilent = true;
  realtimeClient.connect('first-token');
  const socketCount = openedSockets.length;

  jest.advanceTimersByTime(HANDSHAKE_TIMEOUT_MS + INITIAL_BACKOFF_MS);

  expect(openedSockets).toHaveLength(socketCount + 1);
});

it('refuses to send while reconnecting', async () => {
  await startOutage();
  expect(realtimeClient.send({ type: 'typing', sessionId: 'session-id' })).toBe(false);
});

it('makes no attempt after disconnect', async () => {
  await startOutage();

  realtimeClient.disconnect();
  jest.advanceTimersByTime(RECONNECT_TIMEOUT_MS);

  expect(openedSockets).toHaveLength(1);
});

describe('server clock', () => {
  it('takes the time of the latest event', async () => {
    const serverTimeMs = Date.now();
    const pong = new Promise((resolve) => realtimeClient.subscribe('pong', resolve));
    anchorServerClock(SERVER_TIME);

    realtimeClient.verifyConnection();
    await pong;

    expect(getServerNow()).toBe(serverTimeMs);
  });

  it('ignores a change of the phone’s clock between events', () => {
    anchorServerClock(SERVER_TIME);

    jest.setSystemTime(new Date('2001-01-01'));
    jest.advanceTimersByTime(2_000);

    expect(getServerNow()).toBe(Date.parse(SERVER_TIME) + 2_000);
  });
});
