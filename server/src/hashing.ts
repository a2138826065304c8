import { createHmac } from 'node:crypto';
import type { Config } from './config.js';

/** HMAC-SHA256 under SERVER_SECRET. `purpose` keeps hashes of one kind invalid as another. */
export function computeKeyedHash(config: Config, purpose: string, value: string): string {
  return createHmac('sha256', config.SERVER_SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
