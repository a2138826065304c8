import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.js';

/** Keeps an allowlist of fields: database and SMTP errors carry row values and addresses in others. */
function serializeError(error: Error & { code?: unknown }) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(config: Config, destination?: DestinationStream): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { error: serializeError } }, destination);
}
