import type { ErrorEvent, Exception } from '@sentry/react-native';
import { Platform } from 'react-native';
import { ApiError } from '../api/ApiError';

/** Omits `value`, the error's message, which can quote any text that the failing code handled. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      // The stack parser reads a URL in a multi-line message as a frame without a position.
      frames: stacktrace?.frames?.filter((frame) => frame.colno !== undefined),
    },
  };
}

/** Rebuilds `event` from an allowlist, so a field that a later SDK adds is not sent. */
export function scrubEvent(event: ErrorEvent, hint: { originalException?: unknown }): ErrorEvent {
  const error = hint.originalException;
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    // The debug ids that select the source maps.
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    tags: error instanceof ApiError ? { apiErrorCode: error.code } : undefined,
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
