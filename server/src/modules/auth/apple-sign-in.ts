import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import { storeAppleGrant } from './apple-grants.js';
import { findOrCreateUser, signIn } from './service.js';

export const appleCredentialSchema = z
  .object({
    identityToken: z.string().min(1).max(8192),
    authorizationCode: z.string().min(1).max(1024),
    nonce: z.string().min(16).max(128).describe('Apple received its SHA-256 digest, in hex.'),
  })
  .meta({ id: 'AppleCredential' });

type AppleCredential = z.infer<typeof appleCredentialSchema>;

async function verifyCredential({ apple, logger }: Context, credential: AppleCredential) {
  try {
    const claims = await apple.verifyIdentityToken(credential.identityToken);
    if (claims.nonce !== createHash('sha256').update(credential.nonce).digest('hex')) {
      throw new ApiError('invalid_apple_token', 'nonce: does not match identityToken');
    }
    const grant = await apple.exchangeAuthorizationCode(credential.authorizationCode);
    if (grant.sub !== claims.sub) {
      throw new ApiError('invalid_apple_token', 'authorizationCode: belongs to another user');
    }
    return { ...claims, refreshToken: grant.refreshToken };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    logger.error({ error }, 'A request to Apple failed');
    throw new ApiError('apple_unavailable', 'The credential could not be checked with Apple.');
  }
}

/** Finds the user by `sub` alone, because Apple can omit or relay the e-mail address. */
export async function signInWithApple(context: Context, credential: AppleCredential) {
  const { sub, email = null, refreshToken } = await verifyCredential(context, credential);
  const identity = { authId: `apple:${sub}`, email };
  // Stored before `signIn`, which throws for a suspended user, who may still delete the account.
  const user = await findOrCreateUser(context, identity);
  await storeAppleGrant(context, user.id, refreshToken);
  return signIn(context, identity);
}
