import { systemClock } from '../clock.js';
import { parseConfig } from '../config.js';
import { createContext, type Context } from '../context.js';
import { createLogger } from '../logger.js';

function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message} (${describeError(error.cause)})` : error.message;
}

export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

/** Runs `command` with the production dependencies. A failure prints its cause and exits with 1. */
export async function runCommand(command: (context: Context) => Promise<unknown>): Promise<void> {
  try {
    const config = parseConfig(process.env);
    await command(createContext(config, systemClock, createLogger(config)));
  } catch (error) {
    exitWithError(error);
  }
}
