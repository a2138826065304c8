import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError } from '../errors.js';
import { LIMITS } from '../limits.js';

/** The shape of the errors that Express and its body parser raise for a bad request. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });

function toApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === undefined) return undefined;
  return status === 413
    ? new ApiError('payload_too_large', `The body exceeds ${LIMITS.requestMaxBytes} bytes.`)
    : new ApiError('malformed_request', 'The URL, headers or JSON body cannot be parsed.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const expectedError = toApiError(error);
    if (!expectedError) logger.error({ error, path: request.path }, 'Request failed');
    const { status, code, message, details } =
      expectedError ?? new ApiError('internal_error', 'The request failed unexpectedly.');
    response.status(status).json({ code, message, ...details });
  };
}
