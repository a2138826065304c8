import type { Schemas } from './types';

/** The server's codes, and those of requests that got no answer in the API's error format. */
export type ApiErrorCode =
  Schemas['ErrorCode'] | 'unreachable' | 'cancelled' | 'unexpected_response';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The HTTP status, when there was a response. */
    readonly status?: number,
    readonly body?: Schemas['ErrorBody'],
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
