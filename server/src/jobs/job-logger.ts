import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

export function createJobLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger((scope) => (level, message) => {
    const severity: string = level;
    logger[severity === 'error' ? 'error' : 'debug']({ job: scope.taskIdentifier }, message);
  });
}
