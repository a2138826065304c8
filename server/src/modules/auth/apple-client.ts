import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { addSeconds, type Clock } from '../../clock.js';
import type { Config } from '../../config.js';
import { ApiError } from '../../errors.js';

const APPLE_ORIGIN = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 5000;
const CLIENT_SECRET_LIFETIME_SECONDS = 300;

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string().optional(),
  email: z.string().optional(),
});
const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

/** The failures of jose that concern the token, as opposed to fetching Apple's keys. */
const TOKEN_ERRORS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWTExpired,
  errors.JWTClaimValidationFailed,
  errors.JWSSignatureVerificationFailed,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
];

export type AppleClient = ReturnType<typeof createAppleClient>;

/** A client of the Sign in with Apple REST API at `origin`. */
export function createAppleClient(config: Config, clock: Clock, origin = APPLE_ORIGIN) {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', origin), {
    timeoutDuration: REQUEST_TIMEOUT_MS,
  });

  async function createClientSecret(): Promise<string> {
    const { APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY, APPLE_BUNDLE_ID } = config;
    if (!APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY) {
      throw new Error('APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY must all be set.');
    }
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuer(APPLE_TEAM_ID)
      .setSubject(APPLE_BUNDLE_ID)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt(clock.now())
      .setExpirationTime(addSeconds(clock.now(), CLIENT_SECRET_LIFETIME_SECONDS))
      .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256'));
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<string> {
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: config.APPLE_BUNDLE_ID,
        client_secret: await createClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.ok) return text;
    const errorCode = response.status === 400 && errorResponseSchema.parse(JSON.parse(text)).error;
    if (errorCode === 'invalid_grant') {
      throw new ApiError('invalid_apple_token', 'authorizationCode: is wrong, expired or used');
    }
    throw new Error(`POST ${path} failed with ${errorCode || `status ${response.status}`}.`);
  }

  /** Checks the signature, issuer, audience and expiry, and returns the claims. */
  async function verifyIdentityToken(identityToken: string) {
    try {
      const { payload } = await jwtVerify(identityToken, keySet, {
        algorithms: ['RS256', 'ES256'],
        issuer: APPLE_ORIGIN,
        audience: config.APPLE_BUNDLE_ID,
        requiredClaims: ['sub', 'exp'],
        currentDate: clock.now(),
      });
      return claimsSchema.parse(payload);
    } catch (error) {
      if (!TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) throw error;
      throw new ApiError('invalid_apple_token', 'identityToken: failed verification');
    }
  }

  return {
    verifyIdentityToken,
    /** A code works once, so a captured sign-in request cannot be replayed. */
    async exchangeAuthorizationCode(code: string) {
      const text = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      const tokens = tokenResponseSchema.parse(JSON.parse(text));
      const { sub } = await verifyIdentityToken(tokens.id_token);
      return { sub, refreshToken: tokens.refresh_token };
    },
    async revokeRefreshToken(token: string): Promise<void> {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
