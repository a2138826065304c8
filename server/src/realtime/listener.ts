import pg from 'pg';
import type { Context } from '../context.js';
import { CONNECTION_TIMEOUT_MS } from '../db/database.js';
import { createBatchQueue } from './batch-queue.js';
import { deliverNotifications } from './delivery.js';
import { CHANNEL, parsePayload, type Notification } from './publish.js';

const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * Holds this process's LISTEN connection. Whenever a notification may have been missed, every
 * socket is closed: a client that reconnects resyncs, and its token is checked again.
 */
export async function startListener(context: Context) {
  const { config, logger, sockets, processId } = context;
  const queue = createBatchQueue<Notification>(
    (notifications) => deliverNotifications(context, notifications),
    (error) => {
      logger.error({ error }, 'Delivering notifications failed');
      sockets.disconnectAll();
    },
  );
  let client: pg.Client | undefined;
  let backendPid = 0;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function handleEnd(): void {
    sockets.isAccepting = false;
    sockets.disconnectAll();
    if (isStopped) return;
    reconnectTimer = setTimeout(() => void connect().catch(logFailure), RECONNECT_DELAY_MS);
  }

  function logFailure(error: unknown): void {
    logger.warn({ error }, 'The LISTEN connection failed');
  }

  async function connect(): Promise<void> {
    client = new pg.Client({
      connectionString: config.DATABASE_URL,
      application_name: 'quindi-listener',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('error', logFailure).once('end', handleEnd);
    client.on('notification', ({ payload = '[]' }) => {
      for (const notification of parsePayload(payload, processId)) queue.push(notification);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
      backendPid = rows[0]?.pid ?? 0;
      sockets.isAccepting = !isStopped;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  await connect();
  return {
    getBackendPid: () => backendPid,
    async stop(): Promise<void> {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client?.end();
      await queue.waitUntilIdle();
    },
  };
}
