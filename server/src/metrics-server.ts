import { once } from 'node:events';
import type { Server } from 'node:http';
import express from 'express';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import type { Context } from './context.js';
import { findOldestOpenReportTime } from './modules/moderation/queries.js';

function registerDatabaseGauges({ db, clock, metrics }: Context): void {
  const registers = [metrics.registry];
  new Gauge({
    name: 'quindi_job_backlog',
    help: 'Jobs that are due and have attempts left',
    registers,
    async collect() {
      const { rows } = await sql<{ jobCount: number }>`
        select count(*)::integer as job_count from graphile_worker.jobs
        where run_at <= now() and attempts < max_attempts
      `.execute(db);
      this.set(rows[0]?.jobCount ?? 0);
    },
  });
  new Gauge({
    name: 'quindi_oldest_open_report_seconds',
    help: 'Age of the oldest open report, or 0 without one',
    registers,
    async collect() {
      const createdAt = await findOldestOpenReportTime(db);
      this.set(createdAt ? (clock.now().getTime() - createdAt.getTime()) / 1000 : 0);
    },
  });
}

/** Serves Prometheus metrics on METRICS_PORT, apart from the public API. Off without that setting. */
export async function startMetricsServer(context: Context): Promise<Server | undefined> {
  const { METRICS_PORT: port, METRICS_HOST: host } = context.config;
  if (port === undefined) return undefined;
  const { registry } = context.metrics;
  collectDefaultMetrics({ register: registry });
  registerDatabaseGauges(context);
  const app = express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  const server = app.listen(port, host);
  await once(server, 'listening');
  return server;
}
