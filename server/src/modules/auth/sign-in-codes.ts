import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { addSeconds, SECONDS_PER_HOUR } from '../../clock.js';
import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import { computeKeyedHash } from '../../hashing.js';
import { LIMITS } from '../../limits.js';

const MAX_ATTEMPT_COUNT = 5;
const MAX_REQUESTS_PER_HOUR = 5;

export function hashEmail({ config }: Context, email: string): string {
  return computeKeyedHash(config, 'email', email);
}

function hashCode({ config }: Context, email: string, code: string): string {
  return computeKeyedHash(config, 'signInCode', `${email}:${code}`);
}

function storeCode(context: Context, email: string, code: string) {
  const emailHash = hashEmail(context, email);
  return context.db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext(${emailHash}))`.execute(transaction);
    const now = context.clock.now();
    const recentCodes = await transaction
      .selectFrom('signInCodes')
      .select(['createdAt', 'isUsed'])
      .where('emailHash', '=', emailHash)
      .where('createdAt', '>', addSeconds(now, -SECONDS_PER_HOUR))
      .execute();
    if (recentCodes.length >= MAX_REQUESTS_PER_HOUR) {
      throw new ApiError('rate_limited', `email: at most ${MAX_REQUESTS_PER_HOUR} codes an hour`);
    }
    const resendCutoff = addSeconds(now, -LIMITS.signInCodeResendSeconds);
    if (recentCodes.some(({ createdAt, isUsed }) => !isUsed && createdAt > resendCutoff)) {
      throw new ApiError(
        'resend_too_soon',
        `email: a code was sent less than ${LIMITS.signInCodeResendSeconds} s ago`,
      );
    }
    return transaction
      .insertInto('signInCodes')
      .values({ emailHash, codeHash: hashCode(context, email, code), createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export async function sendSignInCode(context: Context, email: string): Promise<void> {
  const code = String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(
    LIMITS.signInCodeLength,
    '0',
  );
  const { id } = await storeCode(context, email, code);
  try {
    await context.mailer.send({
      to: email,
      subject: `${code} is your Quindi code`,
      text:
        `Your Quindi sign-in code is ${code}.\n\n` +
        `It works once, for the next ${LIMITS.signInCodeLifetimeSeconds / 60} minutes. ` +
        `If you didn’t ask for it, you can ignore this e-mail.`,
    });
  } catch (error) {
    await context.db.deleteFrom('signInCodes').where('id', '=', id).execute();
    // An SMTP reply can quote the recipient, so only the error's code is logged.
    const { code: smtpErrorCode } = error as { code?: string };
    context.logger.error({ smtpErrorCode }, 'Sending a sign-in code failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message.');
  }
}

/** Counts an attempt on the address's newest code, in one UPDATE that serializes parallel ones. */
export async function consumeSignInCode(context: Context, email: string, code: string) {
  const { db, clock } = context;
  const newestCodeId = db
    .selectFrom('signInCodes')
    .select('id')
    .where('emailHash', '=', hashEmail(context, email))
    .orderBy('id', 'desc')
    .limit(1);
  const attempt = await db
    .updateTable('signInCodes')
    .set((eb) => ({
      attemptCount: eb('attemptCount', '+', 1),
      isUsed: sql<boolean>`code_hash = ${hashCode(context, email, code)}`,
    }))
    .where('id', '=', newestCodeId)
    .where('isUsed', '=', false)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('createdAt', '>', addSeconds(clock.now(), -LIMITS.signInCodeLifetimeSeconds))
    .returning('isUsed')
    .executeTakeFirst();
  if (!attempt?.isUsed) throw new ApiError('invalid_code', 'code: is wrong, expired or used');
}
