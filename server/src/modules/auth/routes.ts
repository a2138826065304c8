import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { appleCredentialSchema, signInWithApple } from './apple-sign-in.js';
import { consumeSignInLimit } from './ip-limit.js';
import { emailSchema, signInCodeSchema, signInResultSchema } from './schemas.js';
import { createEmailIdentity, signIn } from './service.js';
import { consumeSignInCode, sendSignInCode } from './sign-in-codes.js';
import { revokeToken } from './tokens.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/email/request',
    summary: 'E-mail a sign-in code',
    access: 'visitor',
    body: z.object({ email: emailSchema }),
    async handle({ context, body, request }) {
      await consumeSignInLimit(context, request);
      await sendSignInCode(context, body.email);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/email/verify',
    summary: 'Exchange a sign-in code for a bearer token',
    access: 'visitor',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    result: signInResultSchema,
    async handle({ context, body, request }) {
      await consumeSignInLimit(context, request);
      await consumeSignInCode(context, body.email, body.code);
      return signIn(context, createEmailIdentity(body.email));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/apple',
    summary: 'Exchange a Sign in with Apple credential for a bearer token',
    access: 'visitor',
    body: appleCredentialSchema,
    result: signInResultSchema,
    async handle({ context, body, request }) {
      await consumeSignInLimit(context, request);
      return signInWithApple(context, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/signout',
    summary: 'Revoke the bearer token and its push registration',
    access: 'token',
    handle: ({ context, viewer }) => revokeToken(context, viewer),
  }),
];
