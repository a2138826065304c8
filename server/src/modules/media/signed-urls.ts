import { timingSafeEqual } from 'node:crypto';
import { SECONDS_PER_HOUR } from '../../clock.js';
import type { Context } from '../../context.js';
import { computeKeyedHash } from '../../hashing.js';
import type { MediaVariant } from './schemas.js';

function computeMediaSignature(
  { config }: Context,
  key: string,
  variant: MediaVariant,
  expires: number,
): string {
  return computeKeyedHash(config, 'mediaUrl', `${key}/${variant}/${expires}`);
}

/** The URL is valid for one to two hours. It changes only on the hour, so refetched lists stay equal. */
export function createMediaUrl(context: Context, key: string, variant: MediaVariant): string {
  const currentHour = Math.floor(context.clock.now().getTime() / 1000 / SECONDS_PER_HOUR);
  const expires = (currentHour + 2) * SECONDS_PER_HOUR;
  const signature = computeMediaSignature(context, key, variant, expires);
  return `/media/${key}/${variant}?expires=${expires}&signature=${signature}`;
}

export function isValidMediaSignature(
  context: Context,
  key: string,
  variant: MediaVariant,
  { expires, signature }: { expires: number; signature: string },
): boolean {
  const expected = Buffer.from(computeMediaSignature(context, key, variant, expires));
  const actual = Buffer.from(signature);
  return (
    expires * 1000 > context.clock.now().getTime() &&
    actual.length === expected.length &&
    timingSafeEqual(actual, expected)
  );
}
