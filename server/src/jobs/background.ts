import { setMaxListeners } from 'node:events';
import { parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { Context } from '../context.js';
import { jobs, sweeps } from '../modules/index.js';
import { createJobLogger } from './job-logger.js';
import { repeatSweep } from './sweep.js';

const JOB_CONCURRENCY = 4;

export function createRunnerOptions(context: Context): RunnerOptions {
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload) => job.run(context, job.payloadSchema.parse(payload)),
  ]);
  return {
    pgPool: context.pool,
    logger: createJobLogger(context.logger),
    taskList: Object.fromEntries(tasks),
    noHandleSignals: true,
  };
}

/** Starts the job runner and the sweeps, and returns a function that stops them. */
export async function startBackgroundWork(context: Context): Promise<() => Promise<void>> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  const runner = await run({
    ...createRunnerOptions(context),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
  const controller = new AbortController();
  setMaxListeners(sweeps.length + 1, controller.signal);
  const sweepLoops = sweeps.map((sweep) => repeatSweep(context, sweep, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all([runner.stop(), ...sweepLoops]);
  };
}
