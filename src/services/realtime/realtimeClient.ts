import { createStore } from 'zustand';
import { createEmitter } from '../../utils/createEmitter';
import { resolveApiUrl } from '../api/client';
import type { ClientFrame, ServerEvent, ServerEventOf } from '../api/types';
import { anchorServerClock } from './serverClock';
import { openSocketConnection, type SocketConnection } from './socketConnection';

export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting' | 'failed';
type RejectionReason = 'tokenRevoked' | 'suspended';

export const RECONNECT_TIMEOUT_MS = 30_000;
export const INITIAL_BACKOFF_MS = 500;
export const MAX_BACKOFF_MS = 8_000;

const REJECTION_REASONS: Record<number, RejectionReason> = {
  4401: 'tokenRevoked',
  4403: 'suspended',
};

const statusStore = createStore<ConnectionStatus>(() => 'connecting');
const events = createEmitter<ServerEvent>();
const resyncs = createEmitter();
const rejections = createEmitter<RejectionReason>();

let authToken: string | null = null;
let connection: SocketConnection | null = null;
let failedAttemptCount = 0;
let backoffTimer: ReturnType<typeof setTimeout> | undefined;
let failureTimer: ReturnType<typeof setTimeout> | undefined;

function connect(token: string): void {
  disconnect();
  authToken = token;
  startAttempts('connecting');
  openConnection();
}

function disconnect(): void {
  clearTimeout(backoffTimer);
  clearTimeout(failureTimer);
  connection?.close();
  connection = null;
  authToken = null;
  statusStore.setState('connecting');
}

/** Attempts continue in the 'failed' status, so that the end of an outage needs no tap. */
function startAttempts(status: 'connecting' | 'reconnecting'): void {
  failedAttemptCount = 0;
  clearTimeout(failureTimer);
  failureTimer = setTimeout(() => statusStore.setState('failed'), RECONNECT_TIMEOUT_MS);
  statusStore.setState(status);
}

function openConnection(): void {
  if (authToken === null || connection !== null) return;
  clearTimeout(backoffTimer);
  connection = openSocketConnection({
    url: resolveApiUrl('/ws').replace(/^http/, 'ws'),
    token: authToken,
    onEvent: handleEvent,
    onClose: handleClose,
  });
}

function handleEvent(event: ServerEvent): void {
  anchorServerClock(event.serverTime);
  if (event.type === 'ready') {
    clearTimeout(failureTimer);
    statusStore.setState('connected');
    resyncs.emit();
  }
  events.emit(event);
}

function handleClose(closeCode: number | null): void {
  connection = null;
  if (statusStore.getState() === 'connected') startAttempts('reconnecting');

  // The jitter keeps every phone from returning at the same moment after a server restart.
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failedAttemptCount, MAX_BACKOFF_MS);
  failedAttemptCount += 1;
  backoffTimer = setTimeout(openConnection, backoffMs * (0.5 + Math.random() / 2));

  const rejectionReason = closeCode === null ? undefined : REJECTION_REASONS[closeCode];
  if (rejectionReason) rejections.emit(rejectionReason);
}

/** Pings an open socket, or makes the next attempt now instead of after the backoff. */
function verifyConnection(): void {
  if (connection) connection.ping();
  else openConnection();
}

function retry(): void {
  if (statusStore.getState() === 'failed') startAttempts('reconnecting');
  verifyConnection();
}

function resumeFromBackground(): void {
  retry();
  resyncs.emit();
}

/** Returns false, and sends nothing, unless the status is 'connected'. */
function send(frame: ClientFrame): boolean {
  if (connection === null || statusStore.getState() !== 'connected') return false;
  connection.send(frame);
  return true;
}

function subscribe<Type extends ServerEvent['type']>(
  type: Type,
  handler: (event: ServerEventOf<Type>) => void,
): () => void {
  return events.subscribe((event) => {
    if (event.type === type) handler(event as ServerEventOf<Type>);
  });
}

/** The device's one socket. Every subscription returns the function that ends it. */
export const realtimeClient = {
  connect,
  disconnect,
  retry,
  verifyConnection,
  resumeFromBackground,
  send,
  subscribe,
  subscribeToAll: events.subscribe,
  /** Fires when events may have been missed: at each `ready` and each return to the foreground. */
  onResync: resyncs.subscribe,
  onRejected: rejections.subscribe,
  getStatus: statusStore.getState,
  onStatusChange: statusStore.subscribe,
};
