import { z } from 'zod';
import { createNotFoundError } from '../src/errors.js';
import { defineRoute } from '../src/http/route.js';
import { emailSchema, signInResultSchema } from '../src/modules/auth/schemas.js';
import { createEmailIdentity, signIn } from '../src/modules/auth/service.js';
import { setUserRole } from '../src/modules/moderation/roles.js';
import type { AdjustableClock } from './adjustable-clock.js';
import { runSweeps } from './run-sweeps.js';
import { TEST_LOGINS } from './seed/test-logins.js';
import type { SmtpSink } from './smtp-sink.js';

export interface DemoPartnerSwitch {
  isEnabled: boolean;
}

const emailInputSchema = z.object({ email: emailSchema });
const switchSchema = z.object({ isEnabled: z.boolean() });
const loginSchema = z.object({ email: z.string(), displayName: z.string(), role: z.string() });

export function createDevRoutes(
  smtpSink: SmtpSink,
  clock: AdjustableClock,
  demoPartner: DemoPartnerSwitch,
) {
  return [
    defineRoute({
      method: 'get',
      path: '/dev/sign-in-code',
      summary: 'Get the latest code that the SMTP sink received for an address',
      access: 'visitor',
      query: emailInputSchema,
      result: z.object({ code: z.string() }),
      handle({ query }) {
        const code = smtpSink.findCode(query.email);
        return code ? Promise.resolve({ code }) : Promise.reject(createNotFoundError());
      },
    }),
    defineRoute({
      method: 'get',
      path: '/dev/logins',
      summary: 'List the seeded accounts',
      access: 'visitor',
      result: z.object({ items: z.array(loginSchema) }),
      handle: () => Promise.resolve({ items: [...TEST_LOGINS] }),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/sign-in',
      summary: 'Sign in to any address without a code',
      access: 'visitor',
      body: emailInputSchema,
      result: signInResultSchema,
      handle: ({ context, body }) => signIn(context, createEmailIdentity(body.email)),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/moderators',
      summary: 'Grant the moderator role to an address',
      access: 'visitor',
      body: emailInputSchema,
      handle: ({ context, body }) => setUserRole(context.db, body.email, 'moderator'),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/clock',
      summary: "Advance the server's clock and apply what becomes due",
      access: 'visitor',
      body: z.object({ advanceSeconds: z.number().min(0).max(1e8) }),
      result: z.object({ serverTime: z.string() }),
      async handle({ context, body }) {
        clock.advance(body.advanceSeconds);
        await runSweeps(context);
        // Any event carries the new time, so the countdowns of connected apps jump at once.
        for (const userId of context.sockets.listUserIds())
          context.sockets.sendToUser(userId, { type: 'pong' });
        return { serverTime: clock.now().toISOString() };
      },
    }),
    defineRoute({
      method: 'get',
      path: '/dev/demo-partner',
      summary: 'Report whether the demo partner joins lone searches',
      access: 'visitor',
      result: switchSchema,
      handle: () => Promise.resolve(demoPartner),
    }),
    defineRoute({
      method: 'put',
      path: '/dev/demo-partner',
      summary: 'Switch the demo partner on or off',
      access: 'visitor',
      body: switchSchema,
      result: switchSchema,
      handle: ({ body }) => Promise.resolve(Object.assign(demoPartner, body)),
    }),
  ];
}
