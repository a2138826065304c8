import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';

const ISSUER = 'https://appleid.apple.com';
const BUNDLE_ID = 'app.quindi.test';
const TEAM_ID = 'TEAM123456';
const CLIENT_KEY_ID = 'KEY1234567';
const SIGNING_KEY_ID = 'signing-key';
const TOKEN_LIFETIME_SECONDS = 600;

const formSchema = z.record(z.string(), z.string());

/** A stand-in for the Sign in with Apple REST API on loopback, written from its documentation. */
export async function startAppleServer(getNow: () => Date) {
  const signingKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const subjectsByCode = new Map<string, string>();
  const revokedTokens: string[] = [];
  const faults = { isDown: false };

  function signIdentityToken(claims: JWTPayload, privateKey = signingKeys.privateKey) {
    const exp = getNow().getTime() / 1000 + TOKEN_LIFETIME_SECONDS;
    return new SignJWT({ iss: ISSUER, aud: BUNDLE_ID, exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(privateKey);
  }

  async function isValidClient(form: Record<string, string>): Promise<boolean> {
    const { protectedHeader } = await jwtVerify(form.client_secret ?? '', clientKeys.publicKey, {
      issuer: TEAM_ID,
      subject: BUNDLE_ID,
      audience: ISSUER,
      requiredClaims: ['iat', 'exp'],
      currentDate: getNow(),
    });
    return protectedHeader.kid === CLIENT_KEY_ID && form.client_id === BUNDLE_ID;
  }

  const app = express()
    .use((_request, response, next) => (faults.isDown ? response.sendStatus(503) : next()))
    .get('/auth/keys', async (_request, response) => {
      const key = await exportJWK(signingKeys.publicKey);
      response.json({ keys: [{ ...key, kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }] });
    })
    .use(express.urlencoded(), async (request, response, next) => {
      if (await isValidClient(formSchema.parse(request.body))) next();
      else response.status(400).json({ error: 'invalid_client' });
    })
    .post('/auth/token', async (request, response) => {
      const { code = '', grant_type } = formSchema.parse(request.body);
      const sub = subjectsByCode.get(code);
      subjectsByCode.delete(code);
      if (sub && grant_type === 'authorization_code') {
        const idToken = await signIdentityToken({ sub });
        response.json({ refresh_token: `refresh-${code}`, id_token: idToken });
      } else response.status(400).json({ error: 'invalid_grant' });
    })
    .post('/auth/revoke', (request, response) => {
      const { token, token_type_hint } = formSchema.parse(request.body);
      if (token && token_type_hint === 'refresh_token') revokedTokens.push(token);
      response.end();
    });
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    environment: {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: CLIENT_KEY_ID,
      APPLE_PRIVATE_KEY: await exportPKCS8(clientKeys.privateKey),
    },
    faults,
    revokedTokens,
    /** What the phone sends after Apple's dialog. Its refresh token is `refresh-<code>`. */
    async createCredential(claims: JWTPayload = {}, privateKey?: typeof signingKeys.privateKey) {
      const { sub = randomUUID() } = claims;
      const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
      subjectsByCode.set(authorizationCode, sub);
      const digest = createHash('sha256').update(nonce).digest('hex');
      const identityToken = await signIdentityToken({ sub, nonce: digest, ...claims }, privateKey);
      return { identityToken, authorizationCode, nonce };
    },
    stop: () => once(httpServer.close(), 'close'),
  };
}
