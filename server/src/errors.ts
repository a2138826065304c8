import { z } from 'zod';

const STATUS_BY_CODE = {
  malformed_request: 400,
  unauthorized: 401,
  invalid_code: 401,
  invalid_apple_token: 401,
  forbidden: 403,
  suspended: 403,
  profile_required: 403,
  dm_not_allowed: 403,
  not_found: 404,
  session_closed: 409,
  thread_read_only: 409,
  already_answered: 409,
  already_voted: 409,
  report_resolved: 409,
  block_permanent: 409,
  payload_too_large: 413,
  invalid_input: 422,
  text_too_long: 422,
  underage: 422,
  age_confirmation_required: 422,
  too_few_interests: 422,
  too_many_interests: 422,
  invalid_attachment: 422,
  too_many_photos: 422,
  mixed_attachments: 422,
  empty_post: 422,
  too_few_tags: 422,
  too_many_tags: 422,
  unsupported_media: 422,
  photo_too_large: 422,
  video_too_large: 422,
  video_too_long: 422,
  voice_too_long: 422,
  rate_limited: 429,
  resend_too_soon: 429,
  internal_error: 500,
  mail_unavailable: 503,
  storage_unavailable: 503,
  apple_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const suspensionSchema = z
  .object({ reason: z.string(), endsAt: z.iso.datetime().nullable(), contact: z.string() })
  .meta({ id: 'Suspension' });

export const errorBodySchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    suspension: suspensionSchema.optional(),
    token: z.string().optional().describe('Sent when a suspended user signs in.'),
  })
  .meta({ id: 'ErrorBody' });

export type Suspension = z.infer<typeof suspensionSchema>;
type ErrorDetails = Pick<z.infer<typeof errorBodySchema>, 'suspension' | 'token'>;

/** An expected failure, reported to the client as `{ code, message }`. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}

/** Blocked, deleted and nonexistent resources all produce this error, so none can be told apart. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'The resource does not exist.');
}

export function createSuspendedError(details: ErrorDetails): ApiError {
  return new ApiError('suspended', 'The account is suspended.', details);
}
