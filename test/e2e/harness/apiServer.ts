import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import { listenOnFreePort } from '../../support/listenOnFreePort';
import { REPOSITORY_DIRECTORY } from './paths';

const POSTGRES_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';
const STARTUP_TIMEOUT_MS = 90_000;

export interface ApiServerOptions {
  isSeeded: boolean;
  hasDemoPartner: boolean;
}

/** Starts the server's dev entry with its own port, clock, database and media directory. */
export async function startApiServer({ isSeeded, hasDemoPartner }: ApiServerOptions) {
  const databaseName = `quindi_e2e_${randomUUID().replaceAll('-', '')}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'quindi-e2e-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;

  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'server'),
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
      SEED: isSeeded ? 'on' : 'off',
      DEMO_PARTNER: hasDemoPartner ? 'on' : 'off',
      // Every test user signs in from the same IP address.
      RATE_LIMIT_MULTIPLIER: '1000',
    },
    stdio: ['ignore', process.env.SERVER_LOG ? 'inherit' : 'ignore', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  async function stop(): Promise<void> {
    serverProcess.kill('SIGKILL');
    await exit;
    await Promise.all([dropDatabase(databaseName), rm(mediaDirectory, { recursive: true })]);
  }

  await expect(async () => {
    if (serverProcess.exitCode === null) expect((await fetch(`${url}/health`)).ok).toBe(true);
  }).toPass({ timeout: STARTUP_TIMEOUT_MS, intervals: [100] });
  if (serverProcess.exitCode !== null) {
    await stop();
    throw new Error(`server/dev/main.ts exited with code ${serverProcess.exitCode} at startup.`);
  }
  return { url, stop };
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`drop database if exists ${databaseName} with (force)`);
  await client.end();
}
