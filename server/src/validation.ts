import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { ApiError, errorCodeSchema, type ErrorCode } from './errors.js';
import { LIMITS } from './limits.js';

/** PostgreSQL compares UUIDs without case, JavaScript with it, so ids are normalized on entry. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime();

/** An identifier that the client or the server generated, such as an idempotency or media key. */
export const keySchema = z.string().regex(/^[\w.:-]{1,64}$/);

/** Options for `refine` that report the failure with its own error code. */
export function withErrorCode(code: ErrorCode, message: string) {
  return { message, params: { code } };
}

function isWithinLength(text: string, maxLength: number): boolean {
  // A string has at most one grapheme for each code unit, so short text needs no segmentation.
  if (text.length <= maxLength) return true;
  return Buffer.byteLength(text) <= LIMITS.textMaxBytes && countGraphemes(text) <= maxLength;
}

/** Trimmed user text. Lengths count user-perceived characters. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => !text.includes('\0') && text.isWellFormed(),
      'must not contain a NUL character or an unpaired surrogate',
    )
    .refine(
      (text) => (minLength > 1 ? countGraphemes(text) : text.length) >= minLength,
      `must have at least ${minLength} characters, not counting surrounding white space`,
    )
    .refine(
      (text) => isWithinLength(text, maxLength),
      withErrorCode(
        'text_too_long',
        `must have at most ${maxLength} characters and ${LIMITS.textMaxBytes} bytes`,
      ),
    )
    .describe(`${minLength} to ${maxLength} user-perceived characters.`);
}

/** Converts the first validation issue to a 422 that names its field. */
function toValidationError({ issues: [issue] }: z.ZodError): ApiError {
  const code = errorCodeSchema.safeParse(issue?.code === 'custom' && issue.params?.code);
  const field = issue?.path.join('.') || 'request';
  return new ApiError(code.data ?? 'invalid_input', `${field}: ${issue?.message}`);
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw toValidationError(result.error);
  return result.data;
}
