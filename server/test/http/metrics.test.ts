import type { AddressInfo } from 'node:net';
import { afterAll, expect, it } from 'vitest';
import { startMetricsServer } from '../../src/metrics-server.js';
import { createConnectedMember, createMember } from '../support/members.js';
import { setUpTestServer } from '../support/test-server.js';

const server = await setUpTestServer({ environment: { METRICS_PORT: '0' } });
const metricsServer = await startMetricsServer(server.context);
afterAll(() => void metricsServer?.close());

async function fetchMetricLines(): Promise<string[]> {
  const { port } = metricsServer?.address() as AddressInfo;
  const response = await fetch(`http://127.0.0.1:${port}/metrics`);
  return (await response.text()).split('\n');
}

it('counts authenticated sockets', async () => {
  await createConnectedMember(server);
  expect(await fetchMetricLines()).toContain('quindi_sockets 1');
});

it('reports the age of the oldest open report', async () => {
  const [reporter, target] = [await createMember(server), await createMember(server)];
  await reporter.post('/reports', { targetType: 'user', targetId: target.id, reason: 'spam' });
  server.clock.advance(90);
  expect(await fetchMetricLines()).toContain('quindi_oldest_open_report_seconds 90');
});

it('counts the waiting erasure and revocation jobs of a deleted account', async () => {
  await (await createMember(server)).delete('/me');
  expect(await fetchMetricLines()).toContain('quindi_job_backlog 2');
});

it('does not serve metrics on the API port', async () => {
  expect((await server.visitor.get('/metrics')).status).toBe(404);
});
