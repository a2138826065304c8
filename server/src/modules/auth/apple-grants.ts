import { CompactEncrypt, compactDecrypt } from 'jose';
import { z } from 'zod';
import type { Context } from '../../context.js';
import { computeKeyedHash } from '../../hashing.js';
import { defineJob } from '../../jobs/job.js';
import { idSchema } from '../../validation.js';

function deriveEncryptionKey({ config }: Context, userId: string): Buffer {
  return Buffer.from(computeKeyedHash(config, 'appleGrant', userId), 'base64url');
}

/** Keeps the newest refresh token, whose only use is to revoke the grant at account deletion. */
export async function storeAppleGrant(context: Context, userId: string, refreshToken: string) {
  const encryptedRefreshToken = await new CompactEncrypt(Buffer.from(refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveEncryptionKey(context, userId));
  await context.db
    .insertInto('appleGrants')
    .values({ userId, encryptedRefreshToken })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ encryptedRefreshToken }))
    .execute();
}

/** Separate from the erasure job, so that an outage at Apple does not delay the erasure. */
export const revokeAppleGrantJob = defineJob({
  name: 'revokeAppleGrant',
  payloadSchema: z.object({ userId: idSchema }),
  async run(context, { userId }) {
    const grant = await context.db
      .selectFrom('appleGrants')
      .select('encryptedRefreshToken')
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (!grant) return;
    const key = deriveEncryptionKey(context, userId);
    const { plaintext } = await compactDecrypt(grant.encryptedRefreshToken, key);
    await context.apple.revokeRefreshToken(Buffer.from(plaintext).toString());
    await context.db.deleteFrom('appleGrants').where('userId', '=', userId).execute();
  },
});
