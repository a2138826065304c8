import { Counter, Gauge, Histogram, Registry } from 'prom-client';

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    socketCount: new Gauge({ name: 'quindi_sockets', help: 'Authenticated sockets', registers }),
    messageCount: new Counter({
      name: 'quindi_messages_total',
      help: 'Committed chat messages',
      registers,
    }),
    searchWaitSeconds: new Histogram({
      name: 'quindi_search_wait_seconds',
      help: 'Time from a match request to its match',
      buckets: [1, 2, 5, 6, 10, 20, 40, 60],
      registers,
    }),
    matchingRoundSeconds: new Histogram({
      name: 'quindi_matching_round_seconds',
      help: 'Duration of a matching round that found pairs, including its commit',
      buckets: [0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2],
      registers,
    }),
    deadlineLagSeconds: new Histogram({
      name: 'quindi_deadline_lag_seconds',
      help: 'Time from a session deadline to its transition',
      buckets: [0.1, 0.25, 0.5, 1, 2, 5, 15],
      registers,
    }),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
